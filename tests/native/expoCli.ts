import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterAll } from 'vitest';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const BUILD_TIMEOUT_MS = 600_000;

/** Creates a directory that is deleted after the calling test file. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'bluetag-native-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs an executable of node_modules/.bin and returns its standard output. */
export async function runCommand(
  [executable, ...commandArguments]: string[],
  { workingDirectory = PROJECT_DIRECTORY, environment = {} } = {},
) {
  const { stdout } = await promisify(execFile)(
    path.join(PROJECT_DIRECTORY, `node_modules/.bin/${executable}`),
    commandArguments,
    {
      cwd: workingDirectory,
      env: { ...process.env, NODE_ENV: undefined, CI: '1', EXPO_NO_DOTENV: '1', ...environment },
    },
  );
  return stdout;
}
