import type { AnswerUpsertItem } from '@/lib/api/types';
import { CHECKLIST_LOCK_SQL, type ChecklistLock } from '@/lib/checklists/checklistLock';
import { IS_CHECKLIST_QUESTION_SQL, type QuestionRules } from '@/lib/checklists/progress';
import { buildJsonObjectSql } from '@/lib/database/buildJsonObjectSql';
import type { Queryable } from '@/lib/database/Database';
import { OUTBOX_ITEM_COLUMNS, type OutboxItem } from '@/lib/outbox/outboxItems';

import { type AnswerKey, CONTENT_COLUMNS, serializeKeys } from './answerColumns';
import type { AnswerState } from './computeAnswer';

/** An answer's state as the database holds it, with the values that an edit is checked against. */
export interface StoredAnswerState extends AnswerState {
  items: OutboxItem<AnswerUpsertItem>[];
  lock: ChecklistLock | null;
  /** Null if the checklist's template has no such question, or has not been pulled. */
  question: QuestionRules | null;
}

const ROW_CONTENT_SQL = buildJsonObjectSql(CONTENT_COLUMNS, ['replacedRevision']);
const ITEM_SQL = buildJsonObjectSql(OUTBOX_ITEM_COLUMNS, ['payload']);

// Each row is one StoredAnswerState as JSON. CROSS JOIN keeps the rows in the order of the keys.
const SELECT_STATES_SQL = `
  SELECT json_object(
    'id', answers.id,
    'checklistId', keys.checklistId,
    'questionId', keys.questionId,
    'serverContent', json(coalesce(serverContent, ${ROW_CONTENT_SQL})),
    'items', json((
      SELECT json_group_array(${ITEM_SQL}) FROM outbox
      WHERE (checklistId, questionId) = (keys.checklistId, keys.questionId)
        AND kind = 'answer_upsert')),
    'isRecorded', json(iif(status = 'submitted_recorded', 'true', 'false')),
    'lock', ${CHECKLIST_LOCK_SQL},
    'question', json((
      SELECT json_object('type', type, 'required', required) FROM questions
      WHERE ${IS_CHECKLIST_QUESTION_SQL} AND id = keys.questionId))
  ) AS state
  FROM (SELECT value ->> 0 AS checklistId, value ->> 1 AS questionId FROM json_each(?)) AS keys
  CROSS JOIN checklists ON checklists.id = checklistId
  LEFT JOIN answers USING (checklistId, questionId)`;

/**
 * Returns the state of each key whose checklist exists, in order. It uses one statement, because a
 * statement that returns rows costs three native calls on a device.
 */
export async function loadAnswerStates(
  transaction: Queryable,
  keys: AnswerKey[],
): Promise<StoredAnswerState[]> {
  if (keys.length === 0) return [];
  const rows = await transaction.query<{ state: string }>(SELECT_STATES_SQL, [serializeKeys(keys)]);
  return rows.map((row) => {
    const state: StoredAnswerState = JSON.parse(row.state);
    // ORDER BY in json_group_array would open a temporary table for each key.
    state.items.sort((first, second) => first.sequence - second.sequence);
    return state;
  });
}

export async function loadAnswerState(
  transaction: Queryable,
  key: AnswerKey,
): Promise<StoredAnswerState> {
  const [state] = await loadAnswerStates(transaction, [key]);
  if (!state) throw new Error(`checklist ${key.checklistId} does not exist`);
  return state;
}
