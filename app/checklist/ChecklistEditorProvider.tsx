import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useToast } from '@/components/ui/useToast';
import { useSession } from '@/contexts/SessionContext';

import { ChecklistEditorContext, createChecklistEditor } from './ChecklistEditor';
import { UnsavedTextGuard } from './UnsavedTextGuard';

interface ChecklistEditorProviderProps {
  /** Read once: give the provider this id as its key. */
  checklistId: string;
  children: ReactNode;
}

export function ChecklistEditorProvider({
  checklistId,
  children,
}: ChecklistEditorProviderProps): ReactElement {
  const session = useSession();
  const toastControls = useToast();
  const [editor] = useState(() => createChecklistEditor(session, checklistId, toastControls));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      void editor.draftStore.flushDrafts();
    });
    return () => subscription.remove();
  }, [editor]);

  return (
    <ChecklistEditorContext value={editor}>
      {children}
      <UnsavedTextGuard draftStore={editor.draftStore} />
    </ChecklistEditorContext>
  );
}
