interface FileInfo {
  sizeBytes: number;
  /** Lowercase hexadecimal. */
  sha256: string;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(bytesSent: number): void;
}

/**
 * Every `path` is relative to the document directory, whose absolute location can change between
 * launches. Writes create missing parent directories, and deleting a missing entry succeeds.
 */
export interface FileStore {
  /** Returns a URI that an image component can display. */
  getUri(path: string): string;
  /** Rejects if the file is missing. */
  getFileInfo(path: string): Promise<FileInfo>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  deleteFile(path: string): Promise<void>;
  /** `temporaryUri` is the absolute URI of a camera capture in the cache directory. */
  copyTemporaryFile(temporaryUri: string, path: string): Promise<void>;
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
  /** Returns 0 for a missing directory. */
  getDirectorySizeBytes(path: string): Promise<number>;
  getAvailableBytes(): Promise<number>;
  /** Sends the file as the body of a PUT. Resolves for every HTTP status. */
  uploadFile(path: string, request: UploadRequest): Promise<{ status: number; body: string }>;
}
