import type { FileStore } from './FileStore';
import type { SqliteDriver } from './SqliteDriver';

export type Unsubscribe = () => void;

export interface FetchRequest {
  method: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export type FetchResponse = Pick<Response, 'status' | 'body' | 'text'>;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  getTokens(userId: string): Promise<Tokens | null>;
  setTokens(userId: string, tokens: Tokens): Promise<void>;
  deleteTokens(userId: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state once it is known, and after every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** A report holds codes and ids only, never an error message, which could quote user content. */
export interface ErrorReport {
  code: string;
  attributes: Record<string, string>;
  /** Stack frames, without the message. */
  stack?: string;
}

export interface CrashReporter {
  reportError(report: ErrorReport): void;
}

export interface LiveConnectionOptions {
  getAccessToken(): Promise<string | null>;
  /** Called for each `project_changed` event, and on each connect, since events are not replayed. */
  onChange(): void;
}

export interface LiveConnection {
  /** Has no effect while connected. */
  connect(): void;
  disconnect(): void;
}

/** The capabilities that lib/ requires from its host. */
export interface Device {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  fetch(url: string, request: FetchRequest): Promise<FetchResponse>;
  createLiveConnection(options: LiveConnectionOptions): LiveConnection;
  sqlite: SqliteDriver;
  fileStore: FileStore;
  tokenStore: TokenStore;
  networkMonitor: NetworkMonitor;
  crashReporter: CrashReporter;
  generateUuid(): string;
  getCurrentTime(): Date;
}
