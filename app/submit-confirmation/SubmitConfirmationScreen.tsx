import type { ReactElement } from 'react';

import type { RootStackScreenProps } from '@/app/navigation/routes';
import { ChecklistRemovedView } from '@/components/ChecklistRemovedView';
import { Screen } from '@/components/ui/Screen';
import { useChecklist } from '@/hooks/useChecklist';
import { useOverviewQuery } from '@/hooks/useOverviewQuery';
import { getAnswers } from '@/lib/answers/answerRows';
import { getSubmitReview } from '@/lib/checklists/submitChecklist';

import { SubmitForm } from './SubmitForm';

export function SubmitConfirmationScreen({
  route,
  navigation,
}: RootStackScreenProps<'SubmitConfirmation'>): ReactElement {
  const { checklistId } = route.params;
  const checklist = useChecklist(checklistId);
  // The route's key is unique to this visit, so a cached review of an earlier one is never shown.
  const snapshot = useOverviewQuery(['submitReview', route.key], ({ database }) =>
    database.runTransaction(async (transaction) => ({
      review: await getSubmitReview(transaction, checklistId),
      answers: await getAnswers(transaction, checklistId),
    })),
  );

  function openQuestion(questionId: string): void {
    navigation.popTo('Checklist', { ...route.params, questionId });
  }

  function openReceipt(): void {
    if (navigation.isFocused()) navigation.replace('SubmitReceipt', route.params);
  }

  if (checklist === null) return <ChecklistRemovedView />;
  if (!checklist || !snapshot) return <Screen />;

  return (
    <SubmitForm
      checklist={checklist}
      review={snapshot.review}
      answers={snapshot.answers}
      onQuestionPress={openQuestion}
      onSubmitted={openReceipt}
      onClose={navigation.goBack}
    />
  );
}
