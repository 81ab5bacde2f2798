import { existsSync } from 'node:fs';
import path from 'node:path';

import { getLoopbackUrl, LOOPBACK_HOST } from './addresses';
import {
  type ManagedProcess,
  type OutputListener,
  startProcess,
  waitUntilServing,
} from './childProcess';
import { SetupError } from './SetupError';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const EXECUTABLE_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv/bin');

const API_ARGUMENTS = ['bluetag:create_app()'];
const SOCKET_ARGUMENTS = [
  '--worker-class=gevent',
  '--workers=1',
  'bluetag.live_updates:create_socket_app()',
];
const WORKER_ARGUMENTS = [
  '--app=bluetag.worker',
  '--quiet',
  'worker',
  '--pool=solo',
  '--without-gossip',
  '--without-mingle',
];

/** The server's environment variables, by name. */
export type ServerSettings = Record<string, string>;

interface ServerOptions {
  settings: ServerSettings;
  apiPort: number;
  socketPort: number;
  onOutput?: OutputListener;
}

interface ServerProcesses {
  apiProcessId: number;
  getOutput(): string;
  stop(): Promise<void>;
}

export function checkServerPackages(): void {
  if (!existsSync(path.join(EXECUTABLE_DIRECTORY, 'gunicorn'))) {
    throw new SetupError("The server's packages are missing: run `poetry -C server install`.");
  }
}

function startExecutable(
  name: string,
  args: string[],
  settings: ServerSettings,
  onOutput?: OutputListener,
): ManagedProcess {
  return startProcess({
    command: [path.join(EXECUTABLE_DIRECTORY, name), ...args],
    workingDirectory: SERVER_DIRECTORY,
    environment: settings,
    stdio: 'pipe',
    onOutput,
  });
}

/** Runs an executable and returns its output. Throws if the exit code is not 0. */
async function runExecutable(
  name: string,
  args: string[],
  settings: ServerSettings,
): Promise<string> {
  const child = startExecutable(name, args, settings);
  const exitCode = await child.exited;
  if (exitCode !== 0) {
    throw new Error(`${name} ${args.join(' ')} exited with code ${exitCode}\n${child.getOutput()}`);
  }
  return child.getOutput();
}

export function runFlaskCommand(args: string[], settings: ServerSettings): Promise<string> {
  return runExecutable('flask', ['--app=bluetag', ...args], settings);
}

export async function queueTask(taskName: string, settings: ServerSettings): Promise<void> {
  await runExecutable('celery', ['--app=bluetag.worker', 'call', taskName], settings);
}

/** Starts the API, Socket.IO and Celery processes, and waits for the first two to serve. */
export async function startServerProcesses(options: ServerOptions): Promise<ServerProcesses> {
  const { settings, apiPort, socketPort, onOutput } = options;

  function startGunicorn(port: number, args: string[]): ManagedProcess {
    return startExecutable(
      'gunicorn',
      [`--bind=${LOOPBACK_HOST}:${port}`, ...args],
      settings,
      onOutput,
    );
  }

  const api = startGunicorn(apiPort, API_ARGUMENTS);
  const socket = startGunicorn(socketPort, SOCKET_ARGUMENTS);
  const worker = startExecutable('celery', WORKER_ARGUMENTS, settings, onOutput);
  const children = [api, socket, worker];

  async function stopProcesses(): Promise<void> {
    await Promise.all(children.map((child) => child.stop()));
  }

  try {
    await waitUntilServing(api, `${getLoopbackUrl(apiPort)}/health`);
    await waitUntilServing(socket, `${getLoopbackUrl(socketPort)}/health`);
  } catch (error) {
    await stopProcesses();
    throw error;
  }
  return {
    apiProcessId: api.processId,
    getOutput: () => children.map((child) => child.getOutput()).join('\n'),
    stop: stopProcesses,
  };
}
