import { debounce } from 'es-toolkit';

import { TEXT_SAVE_DELAY_MS } from '@/constants/limits';
import type { Unsubscribe } from '@/lib/device/Device';

import type { AnswerField } from './computeAnswer';

export interface DraftKey {
  questionId: string;
  field: AnswerField;
}

/** Typed text that is not committed yet. */
export interface Draft extends DraftKey {
  content: string;
  hasFailed: boolean;
}

export interface DraftStore {
  getDraft(key: DraftKey): Draft | undefined;
  hasDrafts(): boolean;
  /** Schedules a flush for TEXT_SAVE_DELAY_MS after the last call. */
  setContent(key: DraftKey, content: string): void;
  /** Starts every save synchronously, and resolves to whether all of them succeeded. */
  flushDrafts(): Promise<boolean>;
  discardDrafts(): void;
  subscribe(listener: () => void): Unsubscribe;
}

/** Holds each draft until its save commits, so that a draft outlives an unmounted field. */
export function createDraftStore(saveDraft: (draft: Draft) => Promise<void>): DraftStore {
  const drafts = new Map<string, Draft>();
  const listeners = new Set<() => void>();
  const scheduleFlush = debounce(flushDrafts, TEXT_SAVE_DELAY_MS);

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  async function flushDraft(draft: Draft): Promise<boolean> {
    const isSaved = await saveDraft(draft).then(
      () => true,
      () => false,
    );
    const id = getDraftId(draft);
    // Text that was typed during the save remains a draft.
    if (drafts.get(id)?.content !== draft.content) return isSaved;
    if (isSaved) drafts.delete(id);
    else drafts.set(id, { ...draft, hasFailed: true });
    notifyListeners();
    return isSaved;
  }

  async function flushDrafts(): Promise<boolean> {
    scheduleFlush.cancel();
    const results = await Promise.all([...drafts.values()].map(flushDraft));
    return results.every(Boolean);
  }

  return {
    getDraft: (key) => drafts.get(getDraftId(key)),
    hasDrafts: () => drafts.size > 0,
    setContent(key, content) {
      const id = getDraftId(key);
      drafts.set(id, { ...key, content, hasFailed: drafts.get(id)?.hasFailed ?? false });
      notifyListeners();
      scheduleFlush();
    },
    flushDrafts,
    discardDrafts() {
      scheduleFlush.cancel();
      drafts.clear();
      notifyListeners();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function getDraftId({ questionId, field }: DraftKey): string {
  return `${questionId}/${field}`;
}
