import { partition } from 'es-toolkit';

import type { Queryable } from '@/lib/database/Database';
import { upsertRows, type UpsertTarget } from '@/lib/database/upsertRows';

import { type AnswerKey, CONTENT_COLUMNS, serializeKeys } from './answerColumns';
import { type Answer, type AnswerContent, type AnswerState, computeAnswer } from './computeAnswer';
import { loadAnswerStates } from './loadAnswerStates';

export type AnswersByQuestionId = Partial<Record<string, Answer>>;

type ContentRow = Omit<AnswerContent, 'replacedRevision'> & { replacedRevision: string | null };

type AnswerRow = Answer & AnswerKey & { id: string | null; updatedLocalAt: string | null };

const ANSWER_ROWS: UpsertTarget<AnswerRow> = {
  table: 'answers',
  keyColumns: ['checklistId', 'questionId'],
  valueColumns: [
    'id',
    'updatedLocalAt',
    'syncState',
    'rejectReason',
    'serverContent',
    ...CONTENT_COLUMNS,
  ],
};

// The parameter is the result of serializeKeys.
const HAS_KEY_SQL =
  '(checklistId, questionId) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))';

export async function getAnswers(
  database: Queryable,
  checklistId: string,
): Promise<AnswersByQuestionId> {
  const rows = await database.query<
    ContentRow &
      Pick<Answer, 'questionId' | 'syncState' | 'rejectReason'> & {
        serverContent: string | null;
        rejectedFields: string;
      }
  >(
    `SELECT questionId, syncState, rejectReason, serverContent, ${CONTENT_COLUMNS.join()},
       (SELECT json_group_array(payload ->> 'field') FROM outbox
        WHERE (checklistId, questionId) = (answers.checklistId, answers.questionId)
          AND kind = 'answer_upsert' AND state = 'rejected') AS rejectedFields
     FROM answers WHERE checklistId = ?`,
    [checklistId],
  );
  return Object.fromEntries(
    rows.map((row): [string, Answer] => [
      row.questionId,
      {
        ...row,
        replacedRevision: parseJsonColumn(row.replacedRevision),
        rejectedFields: JSON.parse(row.rejectedFields),
        serverContent: parseJsonColumn(row.serverContent),
      },
    ]),
  );
}

/** Writes the answers that `states` imply. */
export async function storeAnswers(transaction: Queryable, states: AnswerState[]): Promise<void> {
  const rows = states.map((state) => ({
    ...computeAnswer(state),
    checklistId: state.checklistId,
    id: state.items.at(-1)?.entityId ?? state.id,
    updatedLocalAt: state.items.at(-1)?.createdAt ?? null,
  }));
  const [emptyRows, answeredRows] = partition(
    rows,
    (row) => row.valueRevisionId === null && row.noteRevisionId === null,
  );
  await upsertRows(transaction, ANSWER_ROWS, answeredRows);
  if (emptyRows.length > 0) {
    await transaction.query(`DELETE FROM answers WHERE ${HAS_KEY_SQL}`, [serializeKeys(emptyRows)]);
  }
}

/**
 * Recomputes the answers that have outbox items. In `dequeuedChecklistIds`, where items were just
 * deleted, it also recomputes the answers that had some, which needs a scan.
 */
export async function refreshEditedAnswers(
  transaction: Queryable,
  checklistIds: string[],
  dequeuedChecklistIds = checklistIds,
): Promise<void> {
  const keys = await transaction.query<AnswerKey>(
    `SELECT checklistId, questionId FROM outbox
     WHERE checklistId IN (SELECT value FROM json_each(?)) AND kind = 'answer_upsert'
     UNION
     SELECT checklistId, questionId FROM answers
     WHERE checklistId IN (SELECT value FROM json_each(?)) AND syncState != 'synced'`,
    [JSON.stringify(checklistIds), JSON.stringify(dequeuedChecklistIds)],
  );
  await storeAnswers(transaction, await loadAnswerStates(transaction, keys));
}

function parseJsonColumn<Value>(text: string | null): Value | null {
  return text === null ? null : JSON.parse(text);
}
