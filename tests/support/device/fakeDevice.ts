import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Device, ErrorReport, Tokens } from '@/lib/device/Device';

import { createNodeFileStore, type Fetch } from './nodeFileStore';
import { createNodeSqliteDriver } from './nodeSqliteDriver';

interface FakeDeviceOptions {
  apiUrl: string;
  fetch: Fetch;
  /** Defaults to a new temporary directory. */
  directory?: string;
}

/** A device on real SQLite and real files, with controls for everything else. */
export interface FakeDevice extends Device {
  directory: string;
  documentDirectory: string;
  cacheDirectory: string;
  errorReports: ErrorReport[];
  /** Assign a function to record, delay or fail SQL statements. */
  beforeStatement: ((sql: string) => void | Promise<void>) | null;
  /** While offline, every request fails. */
  setOnline(isOnline: boolean): void;
  /** Null restores the real clock. */
  setTime(time: string | null): void;
  emitLiveUpdate(): void;
  /** Returns the URI of a new file in the cache directory, as the camera does. */
  createTemporaryFile(bytes: Uint8Array): string;
  deleteAllFiles(): void;
}

export function createFakeDevice({
  apiUrl,
  fetch,
  directory = mkdtempSync(join(tmpdir(), 'bluetag-device-')),
}: FakeDeviceOptions): FakeDevice {
  const documentDirectory = join(directory, 'documents');
  const cacheDirectory = join(directory, 'cache');
  const tokensByUserId = new Map<string, Tokens>();
  const networkListeners = new Set<(isOnline: boolean) => void>();
  const liveListeners = new Set<() => void>();
  let isOnline = true;
  let fixedTime: string | null = null;

  const fetchWhileOnline: Fetch = async (url, request) => {
    if (!isOnline) throw new TypeError('Network request failed');
    return fetch(url, request);
  };

  const device: FakeDevice = {
    apiUrl,
    directory,
    documentDirectory,
    cacheDirectory,
    errorReports: [],
    beforeStatement: null,
    fetch: fetchWhileOnline,
    sqlite: createNodeSqliteDriver(directory, (sql) => device.beforeStatement?.(sql)),
    fileStore: createNodeFileStore(documentDirectory, fetchWhileOnline),
    tokenStore: {
      getTokens: async (userId) => tokensByUserId.get(userId) ?? null,
      setTokens: async (userId, tokens) => void tokensByUserId.set(userId, tokens),
      deleteTokens: async (userId) => void tokensByUserId.delete(userId),
    },
    networkMonitor: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => networkListeners.delete(listener);
      },
    },
    createLiveConnection: ({ onChange }) => ({
      connect: () => liveListeners.add(onChange),
      disconnect: () => liveListeners.delete(onChange),
    }),
    crashReporter: { reportError: (report) => device.errorReports.push(report) },
    generateUuid: randomUUID,
    getCurrentTime: () => (fixedTime ? new Date(fixedTime) : new Date()),
    setOnline(value) {
      isOnline = value;
      networkListeners.forEach((listener) => listener(isOnline));
    },
    setTime(time) {
      fixedTime = time;
    },
    emitLiveUpdate: () => liveListeners.forEach((listener) => listener()),
    createTemporaryFile(bytes) {
      mkdirSync(cacheDirectory, { recursive: true });
      const path = join(cacheDirectory, `${randomUUID()}.jpg`);
      writeFileSync(path, bytes);
      return pathToFileURL(path).href;
    },
    deleteAllFiles: () => rmSync(directory, { recursive: true, force: true }),
  };
  return device;
}
