import { difference } from 'es-toolkit';

import type { AnswerUpsertItem } from '@/lib/api/types';
import type { Queryable } from '@/lib/database/Database';
import { deleteOutboxItems, insertOutboxItem } from '@/lib/outbox/outboxItems';
import type { UserContext } from '@/lib/session/UserContext';

import {
  type AnswerField,
  type AnswerItem,
  type AnswerState,
  computeAnswer,
  getRevision,
} from './computeAnswer';
import type { StoredAnswerState } from './loadAnswerStates';

interface EditPlan {
  /** The field's rejected and unsent items, which the new edit replaces. */
  replacedItems: StoredAnswerState['items'];
  /** The revision that the user saw and replaced. */
  baseRevisionId: string | null;
}

/** Writes one edit's outbox item. The caller updates the answer's row in the same transaction. */
export async function queueAnswerEdit(
  transaction: Queryable,
  { user, device }: UserContext,
  state: StoredAnswerState,
  field: AnswerField,
  content: string | null,
): Promise<AnswerState> {
  const { checklistId, questionId } = state;
  const { replacedItems, baseRevisionId } = planEdit(state, field);
  await deleteOutboxItems(transaction, replacedItems);
  const items: AnswerItem[] = difference(state.items, replacedItems);

  // Clearing a first answer that was never sent leaves nothing to send. An item would erase a
  // concurrent answer by another user.
  if (content !== null || baseRevisionId !== null) {
    const capturedAt = device.getCurrentTime().toISOString();
    const request: AnswerUpsertItem = {
      id: device.generateUuid(),
      kind: 'answer_upsert',
      entityId: state.id ?? device.generateUuid(),
      payload: {
        checklistId,
        questionId,
        field,
        content,
        baseRevisionId,
        answeredBy: user.id,
        capturedAt,
      },
    };
    items.push(await insertOutboxItem(transaction, request, capturedAt));
  }
  return { ...state, items };
}

/**
 * Deletes an unsent edit of the value if that restores `value`, which then keeps its original
 * author and capture time. Returns null if there is no such edit.
 */
export async function revertUnsentEdit(
  transaction: Queryable,
  state: StoredAnswerState,
  value: string | null,
): Promise<AnswerState | null> {
  const unsentItems = state.items.filter(
    (item) => item.payload.field === 'value' && item.attempts === 0,
  );
  const revertedState = { ...state, items: difference(state.items, unsentItems) };
  if (unsentItems.length === 0 || computeAnswer(revertedState).value !== value) return null;
  await deleteOutboxItems(transaction, unsentItems);
  return revertedState;
}

function planEdit(state: StoredAnswerState, field: AnswerField): EditPlan {
  const fieldItems = state.items.filter((item) => item.payload.field === field);
  const replacedItems = fieldItems.filter(
    (item) => item.state === 'rejected' || item.attempts === 0,
  );
  const lastPendingItem = fieldItems.filter((item) => item.state === 'pending').at(-1);

  if (!lastPendingItem) {
    return { replacedItems, baseRevisionId: getRevision(state.serverContent, field)?.id ?? null };
  }
  if (lastPendingItem.attempts === 0) {
    return { replacedItems, baseRevisionId: lastPendingItem.payload.baseRevisionId };
  }
  return { replacedItems, baseRevisionId: lastPendingItem.id };
}
