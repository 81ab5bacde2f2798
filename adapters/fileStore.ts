import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/lib/device/FileStore';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const fileStore: FileStore = {
  getUri: (path) => getFile(path).uri,

  async getFileInfo(path) {
    const file = getFile(path);
    return { sha256: await file.digest('SHA-256'), sizeBytes: file.size };
  },

  async writeFile(path, bytes) {
    const file = getFile(path);
    createParentDirectory(file);
    await file.write(bytes);
  },

  async copyTemporaryFile(temporaryUri, path) {
    const destination = getFile(path);
    createParentDirectory(destination);
    await new File(temporaryUri).copy(destination, { overwrite: true });
  },

  deleteFile: async (path) => deleteIfExists(getFile(path)),
  deleteTemporaryFile: async (temporaryUri) => deleteIfExists(new File(temporaryUri)),
  deleteDirectory: async (path) => deleteIfExists(new Directory(Paths.document, path)),

  async getDirectorySizeBytes(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? (directory.size ?? 0) : 0;
  },

  getAvailableBytes: async () => Paths.availableDiskSpace,

  uploadFile: async (path, { url, headers, signal, onProgress }) =>
    getFile(path).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
      // The iOS default, a background session, waits for a connection instead of failing.
      sessionType: 'foreground',
    }),
};
