import { uniq } from 'es-toolkit';

import {
  assertEditable,
  type ChecklistLock,
  ChecklistLockedError,
} from '@/lib/checklists/checklistLock';
import { adjustProgress, type ValueChange } from '@/lib/checklists/progress';
import type { Queryable } from '@/lib/database/Database';
import type { UserContext } from '@/lib/session/UserContext';

import type { AnswerKey } from './answerColumns';
import { type Choice, normalizeText, validateContent } from './answerContent';
import { storeAnswers } from './answerRows';
import { type Answer, type AnswerField, type AnswerState, computeAnswer } from './computeAnswer';
import { loadAnswerStates, type StoredAnswerState } from './loadAnswerStates';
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

interface StateChange {
  oldState: StoredAnswerState;
  newState: AnswerState;
}

/** Commits an answer with its outbox item. Unchanged content writes nothing. */
export function saveAnswer(context: UserContext, edit: AnswerEdit): Promise<void> {
  return commitEdit(context, edit, []);
}

/**
 * Commits typed text. If a pull locked the checklist while the user was typing, the text is still
 * queued, so that it ends up as a visible rejection instead of being lost.
 */
export function saveTextDraft(context: UserContext, edit: AnswerEdit): Promise<void> {
  return commitEdit(context, edit, ['submitted_recorded', 'deleted', 'access_removed']);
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
    const keys = uniq(questionIds).map((questionId) => ({ checklistId, questionId }));
    const changes: StateChange[] = [];
    for (const oldState of await loadAnswerStates(transaction, keys)) {
      if (computeAnswer(oldState).value !== expectedValue) continue;
      const newState =
        (await revertUnsentEdit(transaction, oldState, newValue)) ??
        (await queueAnswerEdit(transaction, context, oldState, 'value', newValue));
      changes.push({ oldState, newState });
    }
    return changes;
  });
  return answers.map((answer) => answer.questionId);
}

async function commitAnswers(
  { database, events }: UserContext,
  checklistId: string,
  queueEdits: (transaction: Queryable) => Promise<StateChange[]>,
): Promise<Answer[]> {
  const { answers, progress } = await database.runTransaction(async (transaction) => {
    const changes = await queueEdits(transaction);
    const states = changes.map((change) => change.newState);
    await storeAnswers(transaction, states);
    return {
      answers: states.map(computeAnswer),
      progress: await adjustProgress(transaction, checklistId, changes.map(getValueChange)),
    };
  });
  if (answers.length > 0) {
    events.emit('answersSaved', { checklistId, answers, progress });
    events.emit('outboxChanged');
  }
  return answers;
}

function getValueChange({ oldState, newState }: StateChange): ValueChange {
  return {
    question: oldState.question,
    oldValue: computeAnswer(oldState).value,
    newValue: computeAnswer(newState).value,
  };
}

async function commitEdit(
  context: UserContext,
  edit: AnswerEdit,
  ignoredLocks: ChecklistLock[],
): Promise<void> {
  const { checklistId, questionId, field } = edit;
  const content = normalizeText(edit.content);
  await commitAnswers(context, checklistId, async (transaction) => {
    const [state] = await loadAnswerStates(transaction, [edit]);
    // A pull can remove the checklist while one of its text drafts is unsaved.
    if (!state) throw new ChecklistLockedError(checklistId, 'deleted');
    if (state.lock && !ignoredLocks.includes(state.lock)) {
      throw new ChecklistLockedError(checklistId, state.lock);
    }
    if (!state.question) throw new Error(`checklist ${checklistId} has no question ${questionId}`);
    validateContent(state.question.type, field, content);

    if (computeAnswer(state)[field] === content) return [];
    const newState = await queueAnswerEdit(transaction, context, state, field, content);
    return [{ oldState: state, newState }];
  });
}
