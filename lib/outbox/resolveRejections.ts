import { loadAnswerState } from '@/lib/answers/loadAnswerStates';
import { queueAnswerEdit } from '@/lib/answers/queueAnswerEdit';
import { assertEditable } from '@/lib/checklists/checklistLock';
import type { Queryable } from '@/lib/database/Database';
import { deletePhotoRows, requeuePhoto } from '@/lib/photos/photoRows';
import type { UserContext } from '@/lib/session/UserContext';

import {
  deleteOutboxItems,
  insertOutboxItem,
  type OutboxItem,
  selectOutboxItems,
} from './outboxItems';
import { runEdit } from './runEdit';

/** Rejected items of one checklist. An id that is no longer rejected is ignored. */
export interface RejectedItemSelection {
  checklistId: string;
  itemIds: string[];
}

/** Discards the local values, so that the checklist shows the server's. */
export function dismissItems(
  context: UserContext,
  selection: RejectedItemSelection,
): Promise<void> {
  return resolveItems(context, selection, async (transaction, item) => {
    if (item.kind === 'photo_meta') await deletePhotoRows(transaction, [item.entityId]);
    else await deleteOutboxItems(transaction, [item]);
  });
}

/**
 * Queues a copy of each answer or photo item with its original capture time. The copy needs a new
 * id, because the server repeats the stored outcome for a known one. A submit is never copied:
 * the user confirms a new one.
 */
export function retryItems(context: UserContext, selection: RejectedItemSelection): Promise<void> {
  return resolveItems(context, selection, async (transaction, item) => {
    if (item.kind === 'submit') return;
    await deleteOutboxItems(transaction, [item]);
    const copy = { ...item, id: context.device.generateUuid() };
    await insertOutboxItem(transaction, copy, item.createdAt);
    if (item.kind === 'photo_meta') await requeuePhoto(transaction, item.entityId);
    if (item.kind === 'photo_delete') {
      await transaction.query('UPDATE photos SET deleted = 1 WHERE id = ?', [item.entityId]);
    }
  });
}

/** Saves each rejected answer's content as a new edit that replaces the server's revision. */
export function copyToNewAnswers(
  context: UserContext,
  selection: RejectedItemSelection,
): Promise<void> {
  return resolveItems(context, selection, async (transaction, { kind, payload }) => {
    if (kind !== 'answer_upsert') return;
    await assertEditable(transaction, payload.checklistId);
    const state = await loadAnswerState(transaction, payload);
    await queueAnswerEdit(transaction, context, state, payload.field, payload.content);
  });
}

function resolveItems(
  context: UserContext,
  { checklistId, itemIds }: RejectedItemSelection,
  resolveItem: (transaction: Queryable, item: OutboxItem) => Promise<void>,
): Promise<void> {
  return runEdit(context, checklistId, async (transaction) => {
    const items = await selectOutboxItems(
      transaction,
      "checklistId = ? AND state = 'rejected' AND id IN (SELECT value FROM json_each(?))",
      [checklistId, JSON.stringify(itemIds)],
    );
    for (const item of items) await resolveItem(transaction, item);
  });
}
