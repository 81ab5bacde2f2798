import { pick } from 'es-toolkit';

import { ResponseError } from '@/lib/api/errors';
import type { OutboxRequest } from '@/lib/api/types';
import type { Queryable } from '@/lib/database/Database';
import { reportError } from '@/lib/device/reportError';
import { type OutboxItem, selectOutboxItems } from '@/lib/outbox/outboxItems';
import type { UserContext } from '@/lib/session/UserContext';

import { applyPushResults } from './applyPushResults';

const MAX_BATCH_SIZE = 200;

const IS_READY_SQL = `state = 'pending' AND CASE kind
  WHEN 'photo_meta' THEN NOT EXISTS (
    SELECT 1 FROM photos
    WHERE photos.id = outbox.entityId AND uploadState != 'uploaded' AND NOT deleted)
  WHEN 'submit' THEN NOT EXISTS (
    SELECT 1 FROM outbox AS earlier
    WHERE earlier.checklistId = outbox.checklistId AND earlier.sequence < outbox.sequence)
  ELSE true END`;

/**
 * Sends every ready item, first in, first out. An item on which the server fails stays pending and
 * blocks only the later items of its own checklist. Returns false if that happened.
 */
export async function pushOutbox(context: UserContext): Promise<boolean> {
  const blockedChecklistIds = new Set<string>();
  while (true) {
    const items = await context.database.runTransaction((transaction) =>
      claimReadyItems(transaction, blockedChecklistIds),
    );
    if (items.length === 0) return blockedChecklistIds.size === 0;

    const isBatchSent = items.length > 1 && (await tryPushItems(context, items));
    if (isBatchSent) continue;
    for (const item of items) {
      const { checklistId } = item.payload;
      if (blockedChecklistIds.has(checklistId) || (await tryPushItems(context, [item]))) continue;
      blockedChecklistIds.add(checklistId);
      await markServerError(context, item);
    }
  }
}

/** Incrementing `attempts` makes the items immutable before the server can receive them. */
async function claimReadyItems(
  transaction: Queryable,
  blockedChecklistIds: Set<string>,
): Promise<OutboxItem[]> {
  const items = await selectOutboxItems(
    transaction,
    `${IS_READY_SQL} AND checklistId NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify([...blockedChecklistIds])],
    MAX_BATCH_SIZE,
  );
  await transaction.query(
    'UPDATE outbox SET attempts = attempts + 1 WHERE sequence IN (SELECT value FROM json_each(?))',
    [JSON.stringify(items.map((item) => item.sequence))],
  );
  return items;
}

/** Returns false for a failure that the items themselves can cause, and throws for any other. */
async function tryPushItems(context: UserContext, items: OutboxItem[]): Promise<boolean> {
  const { api, database, device, events } = context;
  const requests = items.map((item) => pick(item, ['id', 'kind', 'entityId', 'payload']));
  try {
    const results = await api.pushItems(requests as OutboxRequest[]);
    const checklistIds = await database.runTransaction((transaction) =>
      applyPushResults(transaction, items, results),
    );
    events.emit('dataChanged', { checklistIds });
    return true;
  } catch (error) {
    if (!isCausedByItems(error)) throw error;
    const [firstItem] = items;
    if (firstItem && items.length === 1) {
      reportError(device.crashReporter, 'outbox_item_failed', error, { itemId: firstItem.id });
    }
    return false;
  }
}

function isCausedByItems(error: unknown): boolean {
  if (!(error instanceof ResponseError)) return false;
  const { status, code } = error;
  return status === 500 || status === 413 || (status === 400 && code !== null);
}

async function markServerError({ database, events }: UserContext, item: OutboxItem): Promise<void> {
  await database.query("UPDATE outbox SET errorCode = 'server_error' WHERE sequence = ?", [
    item.sequence,
  ]);
  events.emit('dataChanged', { checklistIds: [] });
}
