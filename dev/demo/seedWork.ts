import { chunk } from 'es-toolkit';

import type { Account } from '@/lib/api/types';

import { createApiClient, type Stack } from '../stack';
import { buildOutboxItems } from './workItems';
import type { ScheduledEntry } from './workSchedule';

const MAX_BATCH_ITEM_COUNT = 200;

/** Sends `entries` as the user who has `email`, and returns that user. Throws on a rejection. */
export async function seedWork(
  stack: Stack,
  email: string,
  entries: ScheduledEntry[],
): Promise<Account> {
  const { accessToken, user } = await stack.signIn(email);
  const client = createApiClient(stack.apiUrl, accessToken);
  const allItems = entries.flatMap((entry) => buildOutboxItems(entry, user.id));
  for (const items of chunk(allItems, MAX_BATCH_ITEM_COUNT)) {
    const { data } = await client.POST('/outbox/batch', { body: { items } });
    const rejection = data?.results.find((result) => result.status !== 200);
    if (rejection) throw new Error(`The server rejected a demo item: ${JSON.stringify(rejection)}`);
  }
  return user;
}
