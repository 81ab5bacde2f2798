import type { QuestionRecord } from '@/lib/api/types';
import {
  assertEditable,
  ChecklistLockedError,
  getChecklistLock,
} from '@/lib/checklists/checklistLock';
import { refreshChecklistProgress } from '@/lib/checklists/progress';
import type { Queryable } from '@/lib/database/Database';
import type { UserContext } from '@/lib/session/UserContext';

import { type Choice, normalizeText, validateContent } from './answerContent';
import { type AnswerKey, loadAnswerState, loadAnswerStates, storeAnswers } from './answerRows';
import { type Answer, type AnswerField, type AnswerState, computeAnswer } from './computeAnswer';
import { queueAnswerEdit, revertUnsentEdit } from './queueAnswerEdit';

export interface AnswerEdit extends AnswerKey {
  field: AnswerField;
  content: string | null;
}

export interface ChoiceReplacement {
  checklistId: string;
  questionIds: string[];
  expectedValue: Choice | null;
  newValue: Choice | null;
}

/** Commits an answer with its outbox item. Unchanged content writes nothing. */
export async function saveAnswer(context: UserContext, edit: AnswerEdit): Promise<void> {
  await commitAnswers(context, edit.checklistId, async (transaction) => {
    await assertEditable(transaction, edit.checklistId);
    return writeEdit(transaction, context, edit);
  });
}

/**
 * Commits typed text. If a pull locked the checklist while the user was typing, the text is still
 * queued, so that it ends up as a visible rejection instead of being lost.
 */
export async function saveTextDraft(context: UserContext, edit: AnswerEdit): Promise<void> {
  await commitAnswers(context, edit.checklistId, async (transaction) => {
    const lock = await getChecklistLock(transaction, edit.checklistId);
    if (lock === 'submitted_pending') throw new ChecklistLockedError(edit.checklistId, lock);
    return writeEdit(transaction, context, edit);
  });
}

/**
 * Sets `newValue`, in one transaction, on those questions whose value is still `expectedValue`,
 * and returns their ids. Swapping the two values undoes it without overwriting a later answer.
 */
export async function replaceChoices(
  context: UserContext,
  { checklistId, questionIds, expectedValue, newValue }: ChoiceReplacement,
): Promise<string[]> {
  const answers = await commitAnswers(context, checklistId, async (transaction) => {
    await assertEditable(transaction, checklistId);
    const keys = questionIds.map((questionId) => ({ checklistId, questionId }));
    const editedStates: AnswerState[] = [];
    for (const state of await loadAnswerStates(transaction, keys)) {
      if (computeAnswer(state).value !== expectedValue) continue;
      editedStates.push(
        (await revertUnsentEdit(transaction, state, newValue)) ??
          (await queueAnswerEdit(transaction, context, state, 'value', newValue)),
      );
    }
    return editedStates;
  });
  return answers.map((answer) => answer.questionId);
}

async function commitAnswers(
  { database, events }: UserContext,
  checklistId: string,
  queueEdits: (transaction: Queryable) => Promise<AnswerState[]>,
): Promise<Answer[]> {
  const { answers, progress } = await database.runTransaction(async (transaction) => {
    const states = await queueEdits(transaction);
    await storeAnswers(transaction, states);
    return {
      answers: states.map(computeAnswer),
      progress: await refreshChecklistProgress(transaction, checklistId),
    };
  });
  if (answers.length > 0) {
    events.emit('answersSaved', { checklistId, answers, progress });
    events.emit('outboxChanged');
  }
  return answers;
}

async function writeEdit(
  transaction: Queryable,
  context: UserContext,
  edit: AnswerEdit,
): Promise<AnswerState[]> {
  const content = normalizeText(edit.content);
  const [question] = await transaction.query<Pick<QuestionRecord, 'type'>>(
    `SELECT type FROM checklists JOIN questions USING (templateId, templateVersion)
     WHERE checklists.id = ? AND questions.id = ?`,
    [edit.checklistId, edit.questionId],
  );
  // A pull can remove the checklist while one of its text drafts is unsaved.
  if (!question) throw new ChecklistLockedError(edit.checklistId, 'deleted');
  validateContent(question.type, edit.field, content);

  const state = await loadAnswerState(transaction, edit);
  if (computeAnswer(state)[edit.field] === content) return [];
  return [await queueAnswerEdit(transaction, context, state, edit.field, content)];
}
