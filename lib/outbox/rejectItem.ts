import type { Rejection } from '@/lib/api/types';
import type { Queryable } from '@/lib/database/Database';
import { deletePhotoRows } from '@/lib/photos/photoRows';

import { deleteOutboxItems, type OutboxItem } from './outboxItems';

export async function rejectItem(
  transaction: Queryable,
  item: OutboxItem,
  { code, reason }: Rejection,
): Promise<void> {
  if (await hasLaterItem(transaction, item)) {
    // The user has already replaced this edit, or deleted this photo.
    if (item.kind === 'photo_meta') await deletePhotoRows(transaction, [item.entityId]);
    else await deleteOutboxItems(transaction, [item]);
    return;
  }

  // A pending submit would wait forever for this item, so it is rejected for the same reason.
  await transaction.query(
    `UPDATE outbox SET state = 'rejected', errorCode = ?, error = ?
     WHERE checklistId = ? AND state = 'pending' AND (sequence = ? OR kind = 'submit')`,
    [code, reason, item.payload.checklistId, item.sequence],
  );
  if (item.kind === 'photo_delete') {
    await transaction.query('UPDATE photos SET deleted = 0 WHERE id = ?', [item.entityId]);
  }
}

async function hasLaterItem(transaction: Queryable, item: OutboxItem): Promise<boolean> {
  const rows = await transaction.query(
    `SELECT 1 FROM outbox AS item JOIN outbox AS later USING (checklistId, changeKey)
     WHERE item.sequence = ? AND later.sequence > item.sequence`,
    [item.sequence],
  );
  return rows.length > 0;
}
