import type { AnswerUpsertItem } from '@/lib/api/types';
import { type Queryable, queryOne } from '@/lib/database/Database';
import { selectOutboxItems } from '@/lib/outbox/outboxItems';

import { type Answer, type AnswerContent, type AnswerState, computeAnswer } from './computeAnswer';

export interface AnswerKey {
  checklistId: string;
  questionId: string;
}

export type AnswersByQuestionId = Partial<Record<string, Answer>>;

type ContentRow = Omit<AnswerContent, 'replacedRevision'> & { replacedRevision: string | null };

const CONTENT_COLUMNS = `value, answeredBy, capturedAt, valueRevisionId, replacedRevision,
  note, noteAuthorId, noteCapturedAt, noteRevisionId`;

export async function getAnswers(
  database: Queryable,
  checklistId: string,
): Promise<AnswersByQuestionId> {
  const rows = await database.query<
    ContentRow &
      Pick<Answer, 'questionId' | 'syncState' | 'rejectReason'> & { serverContent: string | null }
  >(
    `SELECT questionId, syncState, rejectReason, serverContent, ${CONTENT_COLUMNS}
     FROM answers WHERE checklistId = ?`,
    [checklistId],
  );
  return Object.fromEntries(
    rows.map((row): [string, Answer] => [
      row.questionId,
      {
        ...row,
        replacedRevision: parseJsonColumn(row.replacedRevision),
        serverContent: parseJsonColumn(row.serverContent),
      },
    ]),
  );
}

export async function loadAnswerState(
  transaction: Queryable,
  { checklistId, questionId }: AnswerKey,
): Promise<AnswerState> {
  const { id, status, serverContent, ...row } = await queryOne<
    ContentRow & { id: string | null; status: string; serverContent: string | null }
  >(
    transaction,
    `SELECT answers.id, status, serverContent, ${CONTENT_COLUMNS}
     FROM checklists LEFT JOIN answers ON checklistId = checklists.id AND questionId = ?
     WHERE checklists.id = ?`,
    [questionId, checklistId],
  );
  const items = await selectOutboxItems<AnswerUpsertItem>(
    transaction,
    "checklistId = ? AND questionId = ? AND kind = 'answer_upsert'",
    [checklistId, questionId],
  );
  const rowContent: AnswerContent = {
    ...row,
    replacedRevision: parseJsonColumn(row.replacedRevision),
  };
  return {
    id,
    checklistId,
    questionId,
    serverContent: parseJsonColumn(serverContent) ?? rowContent,
    items,
    isRecorded: status === 'submitted_recorded',
  };
}

/** Writes the answer that `state` implies. */
export async function storeAnswer(transaction: Queryable, state: AnswerState): Promise<Answer> {
  const answer = computeAnswer(state);
  const key = [state.checklistId, state.questionId];
  if (answer.valueRevisionId === null && answer.noteRevisionId === null) {
    await transaction.query('DELETE FROM answers WHERE checklistId = ? AND questionId = ?', key);
    return answer;
  }

  const lastItem = state.items.at(-1);
  await transaction.query(
    `REPLACE INTO answers (checklistId, questionId, id, updatedLocalAt, syncState, rejectReason,
       serverContent, ${CONTENT_COLUMNS})
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      ...key,
      lastItem?.entityId ?? state.id,
      lastItem?.createdAt ?? null,
      answer.syncState,
      answer.rejectReason,
      answer.serverContent && JSON.stringify(answer.serverContent),
      answer.value,
      answer.answeredBy,
      answer.capturedAt,
      answer.valueRevisionId,
      answer.replacedRevision && JSON.stringify(answer.replacedRevision),
      answer.note,
      answer.noteAuthorId,
      answer.noteCapturedAt,
      answer.noteRevisionId,
    ],
  );
  return answer;
}

/** Recomputes the answers that have, or just had, outbox items. */
export async function refreshEditedAnswers(
  transaction: Queryable,
  checklistIds: string[],
): Promise<void> {
  const keys = await transaction.query<AnswerKey>(
    `SELECT checklistId, questionId FROM outbox
     WHERE checklistId IN (SELECT value FROM json_each(?1)) AND kind = 'answer_upsert'
     UNION
     SELECT checklistId, questionId FROM answers
     WHERE checklistId IN (SELECT value FROM json_each(?1)) AND syncState != 'synced'`,
    [JSON.stringify(checklistIds)],
  );
  for (const key of keys) await storeAnswer(transaction, await loadAnswerState(transaction, key));
}

function parseJsonColumn<Value>(text: string | null): Value | null {
  return text === null ? null : JSON.parse(text);
}
