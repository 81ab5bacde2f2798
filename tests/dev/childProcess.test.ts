import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect, test } from 'vitest';

import { startProcess } from '@/dev/stack/childProcess';

const PARENT_SCRIPT = `
  require('./dev/stack/childProcess').startProcess({
    command: ['sh', '-c', 'sleep 600 & echo started; wait'],
    workingDirectory: '.',
    environment: {},
    stdio: 'inherit',
  });
`;

test('a finished process reports its exit code and output', async () => {
  const child = startProcess({
    command: ['sh', '-c', 'echo "$MESSAGE" >&2; exit 3'],
    workingDirectory: '.',
    environment: { MESSAGE: 'failed' },
    stdio: 'pipe',
  });

  expect([await child.exited, child.getOutput()]).toEqual([3, 'failed\n']);
});

test('a process and its descendants exit when the parent receives SIGKILL', async () => {
  const parent = spawn(process.execPath, ['--require=tsx/cjs', '--eval', PARENT_SCRIPT]);
  await once(parent.stdout, 'data');

  parent.kill('SIGKILL');

  // Every descendant inherited this pipe, so it ends only when the last one has exited.
  await expect.poll(() => parent.stdout.readableEnded, { timeout: 30_000 }).toBe(true);
});
