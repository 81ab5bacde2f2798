import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ChecklistLabel } from '@/components/ChecklistLabel';
import { ChecklistLockBanner } from '@/components/submit/ChecklistLockBanner';
import { GuardedFooter } from '@/components/submit/GuardedFooter';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/contexts/SessionContext';
import type { AnswersByQuestionId } from '@/lib/answers/answerRows';
import type { Checklist } from '@/lib/checklists/getChecklist';
import { listQuestions } from '@/lib/checklists/sections';
import type { SubmitReview } from '@/lib/checklists/submitChecklist';
import { findChangedAnswers } from '@/lib/checklists/submittedAnswers';

import { AnswerTally } from './AnswerTally';
import { ChangedAnswersBanner } from './ChangedAnswersBanner';
import { NoAnswerList } from './NoAnswerList';
import { SubmitBlockers } from './SubmitBlockers';
import { useSubmit } from './useSubmit';

interface SubmitFormProps {
  checklist: Checklist;
  review: SubmitReview;
  /** Read in the same transaction as `review`. */
  answers: AnswersByQuestionId;
  onQuestionPress: (questionId: string) => void;
  onSubmitted: () => void;
  onClose: () => void;
}

export function SubmitForm({
  checklist,
  review,
  answers,
  onQuestionPress,
  onSubmitted,
  onClose,
}: SubmitFormProps): ReactElement {
  const { user } = useSession();
  const { isSubmitting, submitAnswers } = useSubmit(checklist.id, onSubmitted);
  // The submit carries these answers. They change only when the user acknowledges a difference.
  const [reviewedAnswers, setReviewedAnswers] = useState(review.answers);

  const changes = findChangedAnswers(listQuestions(checklist.sections), reviewedAnswers, answers);
  const isLocked = checklist.lock !== null && !isSubmitting;
  const hasChanges = changes.length > 0 && !isLocked;
  const isComplete = review.missingQuestions.length === 0;
  const isReady = isComplete && review.rejectedQuestions.length === 0 && !hasChanges && !isLocked;

  return (
    <Screen
      header={
        <ScreenHeader title="Sign off" onClose={onClose}>
          <ChecklistLabel tag={checklist.equipmentTag} title={checklist.title} numberOfLines={1} />
        </ScreenHeader>
      }
      footer={
        <GuardedFooter>
          <Button
            label="Sign off and submit"
            isDisabled={!isReady}
            isLoading={isSubmitting}
            style={styles.fill}
            onPress={() => submitAnswers(reviewedAnswers)}
          />
        </GuardedFooter>
      }
    >
      {/* A new key scrolls to the top, where a banner explains why the button was disabled. */}
      <ScreenScrollView key={isReady ? 'ready' : 'blocked'}>
        {hasChanges && (
          <ChangedAnswersBanner
            changes={changes}
            onQuestionPress={onQuestionPress}
            onAcknowledge={() => setReviewedAnswers(review.answers)}
          />
        )}
        {isLocked ? (
          <ChecklistLockBanner checklist={checklist} />
        ) : (
          <SubmitBlockers review={review} onQuestionPress={onQuestionPress} />
        )}
        {isReady && (
          <Banner
            tone="success"
            icon="check-circle-outline"
            title="Ready to sign off"
            message="Every required question is answered."
          />
        )}
        <AnswerTally label={isComplete ? 'Your answers' : 'Your answers so far'} review={review} />
        <NoAnswerList noAnswers={review.noAnswers} onQuestionPress={onQuestionPress} />
        {!isLocked && (
          <Text variant="secondary">
            You sign as {user.displayName}. Answers lock once you submit.
          </Text>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
