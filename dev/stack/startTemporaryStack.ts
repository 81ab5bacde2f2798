import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LOCAL_POSTGRES_URL, LOCAL_REDIS_URL } from './addresses';
import { dropDatabase, ensureDatabase, replaceDatabaseName } from './postgres';
import { checkRedis, deleteRedisKeys } from './redis';
import type { ServerSettings } from './serverProcesses';
import { type Stack, startStack } from './startStack';

/**
 * Starts a stack with its own database, Redis key prefix, media directory and ports, all of which
 * `stop` removes. `overrides` replaces any server setting.
 */
export async function startTemporaryStack(overrides: ServerSettings = {}): Promise<Stack> {
  const postgresUrl = process.env.TEST_DATABASE_URL ?? LOCAL_POSTGRES_URL;
  const redisUrl = process.env.TEST_REDIS_URL ?? LOCAL_REDIS_URL;
  const name = `bluetag_stack_${randomBytes(6).toString('hex')}`;
  await using startupCleanup = new AsyncDisposableStack();

  const databaseUrl = replaceDatabaseName(postgresUrl, name);
  await ensureDatabase(databaseUrl, 'TEST_DATABASE_URL');
  startupCleanup.defer(() => dropDatabase(databaseUrl));

  await checkRedis(redisUrl, 'TEST_REDIS_URL');
  startupCleanup.defer(() => deleteRedisKeys(redisUrl, name));

  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'bluetag-media-'));
  startupCleanup.defer(() => rm(mediaDirectory, { recursive: true }));

  const settings = {
    DATABASE_URL: databaseUrl,
    REDIS_URL: redisUrl,
    REDIS_KEY_PREFIX: name,
    MEDIA_DIRECTORY: mediaDirectory,
    ...overrides,
  };
  const stack = await startStack({ settings });
  startupCleanup.defer(stack.stop);

  const cleanup = startupCleanup.move();
  return { ...stack, stop: () => cleanup.disposeAsync() };
}
