import { groupBy, partition } from 'es-toolkit';

import type { AnswerUpsertItem } from '@/lib/api/types';
import type { Queryable } from '@/lib/database/Database';
import { upsertRows, type UpsertTarget } from '@/lib/database/upsertRows';
import { selectOutboxItems } from '@/lib/outbox/outboxItems';

import { type Answer, type AnswerContent, type AnswerState, computeAnswer } from './computeAnswer';

export interface AnswerKey {
  checklistId: string;
  questionId: string;
}

export type AnswersByQuestionId = Partial<Record<string, Answer>>;

type ContentRow = Omit<AnswerContent, 'replacedRevision'> & { replacedRevision: string | null };

type AnswerRow = Answer & AnswerKey & { id: string | null; updatedLocalAt: string | null };

export const CONTENT_COLUMNS: (keyof AnswerContent)[] = [
  'value',
  'answeredBy',
  'capturedAt',
  'valueRevisionId',
  'replacedRevision',
  'note',
  'noteAuthorId',
  'noteCapturedAt',
  'noteRevisionId',
];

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

// CROSS JOIN keeps the rows in the order of the keys.
const SELECT_STATES_SQL = `
  SELECT checklistId, questionId, answers.id, status, serverContent, ${CONTENT_COLUMNS.join()}
  FROM (SELECT value ->> 0 AS checklistId, value ->> 1 AS questionId FROM json_each(?))
  CROSS JOIN checklists ON checklists.id = checklistId
  LEFT JOIN answers USING (checklistId, questionId)`;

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

/** Returns one state per key, in order, with two statements for any number of keys. */
export async function loadAnswerStates(
  transaction: Queryable,
  keys: AnswerKey[],
): Promise<AnswerState[]> {
  if (keys.length === 0) return [];
  const parameters = [serializeKeys(keys)];
  const rows = await transaction.query<
    ContentRow & AnswerKey & { id: string | null; status: string; serverContent: string | null }
  >(SELECT_STATES_SQL, parameters);
  const items = await selectOutboxItems<AnswerUpsertItem>(
    transaction,
    `${HAS_KEY_SQL} AND kind = 'answer_upsert'`,
    parameters,
  );
  const itemsByKey = groupBy(items, (item) => formatKey(item.payload));

  return rows.map(({ checklistId, questionId, id, status, serverContent, ...row }) => ({
    id,
    checklistId,
    questionId,
    serverContent: parseJsonColumn(serverContent) ?? {
      ...row,
      replacedRevision: parseJsonColumn(row.replacedRevision),
    },
    items: itemsByKey[formatKey({ checklistId, questionId })] ?? [],
    isRecorded: status === 'submitted_recorded',
  }));
}

export async function loadAnswerState(
  transaction: Queryable,
  key: AnswerKey,
): Promise<AnswerState> {
  const [state] = await loadAnswerStates(transaction, [key]);
  if (!state) throw new Error(`checklist ${key.checklistId} does not exist`);
  return state;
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

function serializeKeys(keys: AnswerKey[]): string {
  return JSON.stringify(keys.map((key) => [key.checklistId, key.questionId]));
}

function formatKey({ checklistId, questionId }: AnswerKey): string {
  return `${checklistId}/${questionId}`;
}

function parseJsonColumn<Value>(text: string | null): Value | null {
  return text === null ? null : JSON.parse(text);
}
