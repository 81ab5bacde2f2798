import { createContext, use } from 'react';

import { playLightHaptic } from '@/components/ui/haptics';
import type { ToastControls } from '@/components/ui/ToastProvider';
import type { Choice } from '@/lib/answers/answerContent';
import { createDraftStore, type Draft, type DraftStore } from '@/lib/answers/DraftStore';
import {
  type ChoiceReplacement,
  replaceChoices,
  saveAnswer,
  saveTextDraft,
} from '@/lib/answers/saveAnswer';
import { ChecklistLockedError } from '@/lib/checklists/checklistLock';
import type { Question } from '@/lib/checklists/sections';
import { reportError } from '@/lib/device/reportError';
import { formatCount } from '@/lib/formatting';
import type { UserContext } from '@/lib/session/UserContext';

/** The edits of one checklist. No method rejects: a failure is shown in a toast. */
export interface ChecklistEditor {
  checklistId: string;
  draftStore: DraftStore;
  /** Resolves to whether the edit was committed, like the two methods below. */
  selectChoice(question: Question, choice: Choice): Promise<boolean>;
  clearChoice(question: Question, choice: Choice): Promise<boolean>;
  markNotApplicable(questionIds: string[]): Promise<boolean>;
}

export const ChecklistEditorContext = createContext<ChecklistEditor | null>(null);

export function useChecklistEditor(): ChecklistEditor {
  const editor = use(ChecklistEditorContext);
  if (!editor) throw new Error('useChecklistEditor was called outside ChecklistEditorContext');
  return editor;
}

export function createChecklistEditor(
  context: UserContext,
  checklistId: string,
  { showToast, hideToast }: ToastControls,
): ChecklistEditor {
  function showSaveError(error: unknown): void {
    if (error instanceof ChecklistLockedError) {
      showToast({ tone: 'error', message: 'Not saved. This checklist is now read-only.' });
      return;
    }
    reportError(context.device.crashReporter, 'answer_save_failed', error, { checklistId });
    showToast({ tone: 'error', message: 'Could not save. This phone may be out of space.' });
  }

  async function saveDraft({ questionId, field, content, hasFailed }: Draft): Promise<void> {
    try {
      await saveTextDraft(context, { checklistId, questionId, field, content });
      if (hasFailed) hideToast();
    } catch (error) {
      showSaveError(error);
      throw error;
    }
  }

  async function commitEdit(saveEdit: () => Promise<unknown>): Promise<boolean> {
    try {
      await saveEdit();
      playLightHaptic();
      return true;
    } catch (error) {
      showSaveError(error);
      return false;
    }
  }

  function replaceWithUndo(
    replacement: Omit<ChoiceReplacement, 'checklistId'>,
    formatMessage: (changedCount: number) => string,
  ): Promise<boolean> {
    return commitEdit(async () => {
      const questionIds = await replaceChoices(context, { checklistId, ...replacement });
      if (questionIds.length === 0) return;
      const inverse: ChoiceReplacement = {
        checklistId,
        questionIds,
        expectedValue: replacement.newValue,
        newValue: replacement.expectedValue,
      };
      const undoEdit = (): void => void commitEdit(() => replaceChoices(context, inverse));
      showToast({
        message: formatMessage(questionIds.length),
        action: { label: 'Undo', onPress: undoEdit },
      });
    });
  }

  return {
    checklistId,
    draftStore: createDraftStore(saveDraft),
    selectChoice: ({ id: questionId }, choice) =>
      commitEdit(async () => {
        await saveAnswer(context, { checklistId, questionId, field: 'value', content: choice });
        hideToast();
      }),
    clearChoice: (question, choice) =>
      replaceWithUndo(
        { questionIds: [question.id], expectedValue: choice, newValue: null },
        () => `Answer ${question.number} cleared`,
      ),
    markNotApplicable: (questionIds) =>
      replaceWithUndo(
        { questionIds, expectedValue: null, newValue: 'na' },
        (changedCount) => `${formatCount(changedCount, 'question')} marked N/A`,
      ),
  };
}
