import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, test } from 'vitest';

import { LOOPBACK_HOST } from '@/dev/stack/addresses';
import { loadDevSettings } from '@/dev/stack/devSettings';
import { ensureDatabase } from '@/dev/stack/postgres';
import { checkRedis } from '@/dev/stack/redis';

/** Starts a listener that closes every connection. */
async function startListener() {
  const server = createServer((socket) => socket.destroy()).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return server;
}

test('a used port is reported with its setting', async () => {
  await using server = await startListener();
  const { port } = server.address();

  await expect(loadDevSettings({ DEV_API_PORT: String(port) })).rejects.toThrow(
    `Port ${port} is in use: stop the process that holds it or set DEV_API_PORT.`,
  );
});

test.each([
  ['DEV_METRO_PORT', 'eighty'],
  ['DEV_HOST', 'not-an-address'],
  ['DATABASE_URL', 'bluetag_dev'],
])('an invalid %s is reported by name', async (name, value) => {
  await expect(loadDevSettings({ [name]: value })).rejects.toThrow(`${name}: `);
});

test('an unavailable PostgreSQL is reported in one line with its setting', async () => {
  await using server = await startListener();
  const databaseUrl = `postgresql://${LOOPBACK_HOST}:${server.address().port}/bluetag`;

  await expect(ensureDatabase(databaseUrl, 'DATABASE_URL')).rejects.toThrow(
    /^PostgreSQL is unavailable .* set DATABASE_URL\.$/,
  );
});

test('an unavailable Redis is reported in one line with its setting', async () => {
  await using server = await startListener();
  const redisUrl = `redis://${LOOPBACK_HOST}:${server.address().port}`;

  await expect(checkRedis(redisUrl, 'REDIS_URL')).rejects.toThrow(
    /^Redis is unavailable .* set REDIS_URL\.$/,
  );
});
