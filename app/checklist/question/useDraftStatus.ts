import { useSyncExternalStore } from 'react';

import { useChecklistEditor } from '@/app/checklist/ChecklistEditor';
import type { DraftKey } from '@/lib/answers/DraftStore';

export function useDraftStatus(key: DraftKey): 'none' | 'unsaved' | 'failed' {
  const { draftStore } = useChecklistEditor();

  return useSyncExternalStore(draftStore.subscribe, () => {
    const draft = draftStore.getDraft(key);
    if (!draft) return 'none';
    return draft.hasFailed ? 'failed' : 'unsaved';
  });
}
