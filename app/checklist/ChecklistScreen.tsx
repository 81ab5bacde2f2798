import { type ReactElement, useEffect } from 'react';

import type { RootStackScreenProps } from '@/app/navigation/routes';
import { ChecklistRemovedView } from '@/components/ChecklistRemovedView';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/contexts/SessionContext';
import { useAnswers, useChecklist, usePhotosByQuestionId } from '@/hooks/useChecklist';
import { recordChecklistOpened } from '@/lib/checklists/lastOpenedChecklist';
import { reportError } from '@/lib/device/reportError';

import { ChecklistEditorProvider } from './ChecklistEditorProvider';
import { ChecklistView } from './ChecklistView';
import { useSubmitRejection } from './useSubmitRejection';

export function ChecklistScreen(screenProps: RootStackScreenProps<'Checklist'>): ReactElement {
  const { checklistId } = screenProps.route.params;
  const { database, device } = useSession();
  const checklist = useChecklist(checklistId);
  const answers = useAnswers(checklistId);
  const photos = usePhotosByQuestionId(checklistId);
  const submitRejection = useSubmitRejection(checklistId);

  useEffect(() => {
    recordChecklistOpened(database, checklistId).catch((error) =>
      reportError(device.crashReporter, 'record_opened_failed', error, { checklistId }),
    );
  }, [database, device, checklistId]);

  if (checklist === null) return <ChecklistRemovedView />;
  if (!checklist || !answers || !photos || submitRejection === undefined) return <Screen />;

  return (
    <ChecklistEditorProvider key={checklistId} checklistId={checklistId}>
      <ChecklistView
        content={{ checklist, answers, photos }}
        submitRejection={submitRejection}
        {...screenProps}
      />
    </ChecklistEditorProvider>
  );
}
