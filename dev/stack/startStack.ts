import { randomBytes } from 'node:crypto';

import getPort from 'get-port';

import { getLoopbackUrl, LOOPBACK_HOST } from './addresses';
import { type ApiClient, createApiClient, signIn, type SignInResult } from './apiClient';
import type { OutputListener } from './childProcess';
import { type MailCatcher, startMailCatcher } from './mailCatcher';
import type { TestLogin } from './proxy/panelRouter';
import { type FaultProxy, startFaultProxy } from './proxy/startFaultProxy';
import {
  checkServerPackages,
  queueTask,
  runFlaskCommand,
  type ServerSettings,
  startServerProcesses,
} from './serverProcesses';

const RAISED_CODE_LIMIT = '100000/hour';

interface StackOptions {
  /** Must hold DATABASE_URL, REDIS_URL and MEDIA_DIRECTORY. Other entries replace defaults. */
  settings: ServerSettings;
  /** The address that the proxy listens on. Every other listener stays on loopback. */
  host?: string;
  proxyPort?: number;
  /** The accounts that the preview's panel lists. */
  logins?: TestLogin[];
  onServerOutput?: OutputListener;
}

export interface Stack {
  /** The fault proxy's address, which is the only one that the app uses. */
  url: string;
  /** The API's own address. Requests to it bypass the fault rules and the request log. */
  apiUrl: string;
  settings: ServerSettings;
  /** Calls `apiUrl` with the integration key. */
  integration: ApiClient;
  mail: MailCatcher;
  proxy: FaultProxy;
  signIn(email: string): Promise<SignInResult>;
  /** Returns the id of the API's gunicorn master process. */
  getApiProcessId(): number;
  getServerOutput(): string;
  runFlaskCommand(args: string[]): Promise<string>;
  /** Queues a periodic Celery task now. It does not wait for the worker to run it. */
  queueTask(taskName: string): Promise<void>;
  /** Restarts the server's processes on the same ports, with `overrides` applied to `settings`. */
  restartServer(overrides?: ServerSettings): Promise<void>;
  stop(): Promise<void>;
}

export function generateSecret(): string {
  return randomBytes(32).toString('hex');
}

function createDefaultSettings(publicUrl: string, mailPort: number): ServerSettings {
  return {
    JWT_SECRET_KEY: generateSecret(),
    INTEGRATION_API_KEY: generateSecret(),
    PUBLIC_URL: publicUrl,
    TRUSTED_PROXY_COUNT: '1',
    WEB_CONCURRENCY: '1',
    MAIL_SERVER: LOOPBACK_HOST,
    MAIL_PORT: String(mailPort),
    MAIL_USE_TLS: 'false',
    MAIL_DEFAULT_SENDER: 'Bluetag <bluetag@example.com>',
    CODE_LIMIT_PER_EMAIL_AND_IP: RAISED_CODE_LIMIT,
    CODE_LIMIT_PER_EMAIL: RAISED_CODE_LIMIT,
    CODE_LIMIT_PER_IP: RAISED_CODE_LIMIT,
  };
}

/** Migrates the database, then starts the server's processes, the mail catcher and the proxy. */
export async function startStack(options: StackOptions): Promise<Stack> {
  const { host = LOOPBACK_HOST, proxyPort = 0, logins = [] } = options;
  checkServerPackages();
  await using startupCleanup = new AsyncDisposableStack();

  const mail = await startMailCatcher();
  startupCleanup.defer(mail.stop);

  const apiPort = await getPort({ host: LOOPBACK_HOST });
  const socketPort = await getPort({ host: LOOPBACK_HOST });
  const apiUrl = getLoopbackUrl(apiPort);
  const socketUrl = getLoopbackUrl(socketPort);
  const proxy = await startFaultProxy({
    host,
    port: proxyPort,
    apiUrl,
    socketUrl,
    logins,
    getLatestCode: mail.getLatestCode,
  });
  startupCleanup.defer(proxy.stop);

  const settings = { ...createDefaultSettings(proxy.url, mail.port), ...options.settings };
  const serverOptions = { settings, apiPort, socketPort, onOutput: options.onServerOutput };
  await runFlaskCommand(['db', 'upgrade'], settings);
  let server = await startServerProcesses(serverOptions);
  startupCleanup.defer(() => server.stop());

  const cleanup = startupCleanup.move();
  return {
    url: proxy.url,
    apiUrl,
    settings,
    integration: createApiClient(apiUrl, settings.INTEGRATION_API_KEY),
    mail,
    proxy,
    signIn: (email) => signIn(apiUrl, mail, email),
    getApiProcessId: () => server.apiProcessId,
    getServerOutput: () => server.getOutput(),
    runFlaskCommand: (args) => runFlaskCommand(args, settings),
    queueTask: (taskName) => queueTask(taskName, settings),
    async restartServer(overrides) {
      await server.stop();
      server = await startServerProcesses({
        ...serverOptions,
        settings: { ...settings, ...overrides },
      });
    },
    stop: () => cleanup.disposeAsync(),
  };
}
