import type { ServerResponse } from 'node:http';

import type { Fault } from './faults';

const MAX_ENTRY_COUNT = 10_000;

export interface RequestLogEntry {
  method: string;
  /** Without the query string. */
  path: string;
  /** Null if no response was sent. */
  status: number | null;
  requestByteCount: number;
  /** The size of the body as transferred, after compression. */
  responseByteCount: number;
  faultKind: Fault['kind'] | null;
}

export function isUpload({ method, path }: { method: string; path: string }): boolean {
  return method === 'PUT' && path.startsWith('/photos/');
}

export class RequestLog {
  entries: RequestLogEntry[] = [];
  peakUploadCount = 0;
  private activeUploadCount = 0;

  addEntry(method: string, path: string, response: ServerResponse): RequestLogEntry {
    const entry = {
      method,
      path,
      status: null,
      requestByteCount: 0,
      responseByteCount: 0,
      faultKind: null,
    };
    this.entries.push(entry);
    if (this.entries.length > MAX_ENTRY_COUNT) this.entries.shift();

    if (isUpload(entry)) {
      this.activeUploadCount += 1;
      this.peakUploadCount = Math.max(this.peakUploadCount, this.activeUploadCount);
      response.once('close', () => (this.activeUploadCount -= 1));
    }
    return entry;
  }

  clear(): void {
    this.entries = [];
    this.peakUploadCount = this.activeUploadCount;
  }
}
