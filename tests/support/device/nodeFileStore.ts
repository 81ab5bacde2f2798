import { hash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { sumBy } from 'es-toolkit';

import type { FetchRequest, FetchResponse } from '@/lib/device/Device';
import type { FileStore } from '@/lib/device/FileStore';

export type Fetch = (
  url: string,
  request: Omit<FetchRequest, 'body'> & { body?: string | Uint8Array<ArrayBuffer> },
) => Promise<FetchResponse>;

const AVAILABLE_BYTES = 10_000_000_000;

/** Returns the absolute path of every file below `directory`. */
export function listFiles(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return Array.from(readdirSync(directory, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}

export function createNodeFileStore(documentDirectory: string, fetch: Fetch): FileStore {
  const resolvePath = (path: string): string => join(documentDirectory, path);
  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    async getFileInfo(path) {
      const bytes = readFileSync(resolvePath(path));
      return { sizeBytes: bytes.length, sha256: hash('sha256', bytes) };
    },
    async writeFile(path, bytes) {
      mkdirSync(dirname(resolvePath(path)), { recursive: true });
      writeFileSync(resolvePath(path), bytes);
    },
    deleteFile: async (path) => rmSync(resolvePath(path), { force: true }),
    copyTemporaryFile: async (uri, path) => cpSync(fileURLToPath(uri), resolvePath(path)),
    deleteTemporaryFile: async (uri) => rmSync(fileURLToPath(uri), { force: true }),
    deleteDirectory: async (path) => rmSync(resolvePath(path), { recursive: true, force: true }),
    getDirectorySizeBytes: async (path) =>
      sumBy(listFiles(resolvePath(path)), (filePath) => statSync(filePath).size),
    getAvailableBytes: async () => AVAILABLE_BYTES,
    async uploadFile(path, { url, headers, signal, onProgress }) {
      const body = readFileSync(resolvePath(path));
      onProgress(Math.floor(body.length / 2));
      const response = await fetch(url, { method: 'PUT', headers, signal, body });
      onProgress(body.length);
      return { status: response.status, body: await response.text() };
    },
  };
}
