import { uniqBy, zip } from 'es-toolkit';

import { storeAnswers } from '@/lib/answers/answerRows';
import { type AnswerItem, applyItem } from '@/lib/answers/computeAnswer';
import { loadAnswerState } from '@/lib/answers/loadAnswerStates';
import type { OutboxResult } from '@/lib/api/types';
import type { Queryable } from '@/lib/database/Database';
import { deleteOutboxItems, getChecklistIds, type OutboxItem } from '@/lib/outbox/outboxItems';
import { rejectItem } from '@/lib/outbox/rejectItem';

import { applyRecords, type ServerRecords } from './applyRecords';

/** `results` holds one result for each of `items`, in order. Returns the affected checklist ids. */
export async function applyPushResults(
  transaction: Queryable,
  items: OutboxItem[],
  results: OutboxResult[],
): Promise<string[]> {
  const acceptedItems: OutboxItem[] = [];
  for (const [item, result] of zip(items, results)) {
    if (!('code' in result)) {
      acceptedItems.push(item);
      if (item.kind === 'answer_upsert' && !result.record)
        await storeAcceptedAnswer(transaction, item);
      continue;
    }
    const isRequeued =
      result.code === 'photo_not_uploaded' && (await requeueUpload(transaction, item.entityId));
    if (!isRequeued) await rejectItem(transaction, item, result);
  }
  // Deleted after the rejections, which need to see the later items that replace them.
  await deleteOutboxItems(transaction, acceptedItems);
  return applyRecords(transaction, groupRecords(results), getChecklistIds(items));
}

/** A former member's replay gets no record, so the item is the server's last known content. */
async function storeAcceptedAnswer(transaction: Queryable, item: AnswerItem): Promise<void> {
  const state = await loadAnswerState(transaction, item.payload);
  // Clearing an answer that the server never held also returns no record.
  if (state.serverContent[item.payload.field] === item.payload.content) return;
  const serverContent = applyItem(state.serverContent, item);
  await storeAnswers(transaction, [{ ...state, serverContent }]);
}

/** The server expires uploads that have no metadata. Returns false for a deleted photo. */
async function requeueUpload(transaction: Queryable, photoId: string): Promise<boolean> {
  const rows = await transaction.query(
    `UPDATE photos SET uploadState = 'queued', attempts = attempts + 1
     WHERE id = ? AND NOT deleted RETURNING id`,
    [photoId],
  );
  return rows.length > 0;
}

function groupRecords(results: OutboxResult[]): ServerRecords {
  const records = results.flatMap((result) => result.record ?? []);
  const answers = records.filter((record) => 'valueRevisionId' in record);
  return {
    checklists: records.filter((record) => 'templateId' in record),
    // A batch can edit one answer several times. Its last record is the current one.
    answers: uniqBy(answers.reverse(), (answer) => `${answer.checklistId}/${answer.questionId}`),
    photos: records.filter((record) => 'takenBy' in record),
  };
}
