import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 100;
const MAX_OUTPUT_LENGTH = 200_000;

// File descriptor 3 is a pipe from this process. When it closes, which the kernel also does after
// a crash or SIGKILL, the subshell kills the command's whole process group.
const SUPERVISOR_SCRIPT = '(read -r _ <&3; kill -s KILL 0) & exec "$@" 3<&-';

export type OutputListener = (text: string) => void;

interface ProcessOptions {
  command: string[];
  workingDirectory: string;
  environment: Record<string, string>;
  /** `inherit` connects the process to the terminal; `pipe` captures its output. */
  stdio: 'inherit' | 'pipe';
  onOutput?: OutputListener;
}

export interface ManagedProcess {
  command: string;
  processId: number;
  /** Resolves with the exit code, or with null if a signal ended the process. */
  exited: Promise<number | null>;
  isRunning(): boolean;
  getOutput(): string;
  stop(): Promise<void>;
}

/** Starts a command in its own process group, which cannot outlive this process. */
export function startProcess(options: ProcessOptions): ManagedProcess {
  const { command, stdio } = options;
  const child = spawn('sh', ['-c', SUPERVISOR_SCRIPT, 'sh', ...command], {
    cwd: options.workingDirectory,
    env: { ...process.env, ...options.environment },
    stdio: [stdio, stdio, stdio, 'pipe'],
    detached: true,
  });
  if (child.pid === undefined) throw new Error(`Failed to spawn ${command.join(' ')}`);

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text: string) => {
      output = (output + text).slice(-MAX_OUTPUT_LENGTH);
      options.onOutput?.(text);
    });
  }

  const killProcessGroup = (): void => void child.stdio[3]?.destroy();
  child.once('exit', killProcessGroup);
  const exited = once(child, 'close').then(() => child.exitCode);

  return {
    command: command.join(' '),
    processId: child.pid,
    exited,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    getOutput: () => output,
    async stop() {
      killProcessGroup();
      await exited;
    },
  };
}

/** Waits until `url` returns any HTTP response. Throws if `server` exits first. */
export async function waitUntilServing(server: ManagedProcess, url: string): Promise<void> {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (server.isRunning() && !signal.aborted) {
    try {
      await fetch(url, { method: 'HEAD', signal });
      return;
    } catch {
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
  const cause = signal.aborted ? `took over ${STARTUP_TIMEOUT_MS} ms` : 'exited';
  throw new Error(`${server.command} ${cause} before serving ${url}\n${server.getOutput()}`);
}
