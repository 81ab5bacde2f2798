import { sumBy } from 'es-toolkit';

import { LOW_STORAGE_BYTES } from '@/constants/limits';
import type { FileStore } from '@/lib/device/FileStore';

import { getSettings } from '../previewSettings';
import type { uploadBlob } from './uploadBlob';

const NORMAL_AVAILABLE_BYTES = 32_000_000_000;
const MISSING_FILE_URI = 'data:,';

async function computeSha256(blob: Blob): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', await blob.arrayBuffer());
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Persists files in Cache Storage. They are also held in memory, since `getUri` is synchronous. */
export async function createFakeFileStore(upload: typeof uploadBlob): Promise<FileStore> {
  const cache = await caches.open('documents');
  const filesByPath = new Map<string, { blob: Blob; uri: string }>();

  function addFile(path: string, blob: Blob): void {
    filesByPath.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  function getBlob(path: string): Blob {
    const file = filesByPath.get(path);
    if (!file) throw new Error(`file ${path} does not exist`);
    return file.blob;
  }

  function listPaths(directory: string): string[] {
    return [...filesByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await cache.put(`/${path}`, new Response(blob));
    addFile(path, blob);
  }

  async function deleteFile(path: string): Promise<void> {
    await cache.delete(`/${path}`);
    filesByPath.delete(path);
  }

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) addFile(new URL(request.url).pathname.slice(1), await response.blob());
  }

  return {
    getUri: (path) => filesByPath.get(path)?.uri ?? MISSING_FILE_URI,
    async getFileInfo(path) {
      const blob = getBlob(path);
      return { sizeBytes: blob.size, sha256: await computeSha256(blob) };
    },
    writeFile: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
    deleteFile,
    async copyTemporaryFile(temporaryUri, path) {
      const response = await fetch(temporaryUri);
      await writeBlob(path, await response.blob());
    },
    deleteTemporaryFile: async (temporaryUri) => URL.revokeObjectURL(temporaryUri),
    async deleteDirectory(path) {
      await Promise.all(listPaths(path).map(deleteFile));
    },
    getDirectorySizeBytes: async (path) => sumBy(listPaths(path).map(getBlob), (blob) => blob.size),
    async getAvailableBytes() {
      return getSettings().isStorageLow ? LOW_STORAGE_BYTES / 2 : NORMAL_AVAILABLE_BYTES;
    },
    uploadFile: async (path, request) => upload(getBlob(path), request),
  };
}
