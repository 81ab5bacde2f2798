import { createClient } from '@redis/client';

import { SetupError } from './SetupError';

const SOCKET_OPTIONS = { reconnectStrategy: false } as const;

/** Throws unless Redis responds. `settingName` is the variable that the error refers to. */
export async function checkRedis(url: string, settingName: string): Promise<void> {
  try {
    const client = await createClient({ url, socket: SOCKET_OPTIONS }).connect();
    await client.close();
  } catch (cause) {
    throw new SetupError(`Redis is unavailable (${cause}): start it or set ${settingName}.`);
  }
}

export async function deleteRedisKeys(url: string, keyPrefix: string): Promise<void> {
  const client = await createClient({ url, socket: SOCKET_OPTIONS }).connect();
  for await (const keys of client.scanIterator({ MATCH: `${keyPrefix}*`, COUNT: 1000 })) {
    if (keys.length > 0) await client.del(keys);
  }
  await client.close();
}
