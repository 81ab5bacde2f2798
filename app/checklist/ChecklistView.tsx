import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { RootStackScreenProps } from '@/app/navigation/routes';
import { Screen } from '@/components/ui/Screen';
import { useToast } from '@/components/ui/useToast';
import type { SubmitRejection } from '@/lib/checklists/getSubmitRejection';

import { ChecklistBanners } from './ChecklistBanners';
import { useChecklistEditor } from './ChecklistEditor';
import { ChecklistFooter } from './ChecklistFooter';
import { ChecklistHeader } from './ChecklistHeader';
import type { ChecklistContent } from './listItems';
import { QuestionList } from './QuestionList';
import { useQuestionJump } from './useQuestionJump';

interface ChecklistViewProps extends RootStackScreenProps<'Checklist'> {
  content: ChecklistContent;
  submitRejection: SubmitRejection | null;
}

export function ChecklistView({
  content,
  submitRejection,
  route,
  navigation,
}: ChecklistViewProps): ReactElement {
  const { checklist } = content;
  const { checklistId, listCriteria } = route.params;
  const { draftStore } = useChecklistEditor();
  const { hideToast } = useToast();
  const { jumpToQuestion, jumpToNextQuestion } = useQuestionJump({ route, navigation }, content);

  async function handleSubmit(): Promise<void> {
    Keyboard.dismiss();
    const areDraftsSaved = await draftStore.flushDrafts();
    if (!areDraftsSaved || !navigation.isFocused()) return;
    // An Undo that stayed on screen could change an answer during the review.
    hideToast();
    navigation.setParams({ questionId: undefined });
    navigation.navigate('SubmitConfirmation', { checklistId, listCriteria });
  }

  return (
    <Screen
      header={<ChecklistHeader checklist={checklist} onBack={navigation.goBack} />}
      footer={
        checklist.lock === null && (
          <ChecklistFooter
            remainingCount={checklist.requiredCount - checklist.answeredCount}
            onNext={jumpToNextQuestion}
            onSubmit={handleSubmit}
          />
        )
      }
    >
      {/* A lock removes items, and FlashList can crash if its data shrinks while mounted. */}
      <QuestionList
        key={checklist.lock === null ? 'editable' : 'read-only'}
        content={content}
        jumpTarget={route.params}
        header={
          <ChecklistBanners
            checklist={checklist}
            submitRejection={submitRejection}
            onQuestionPress={jumpToQuestion}
          />
        }
      />
    </Screen>
  );
}
