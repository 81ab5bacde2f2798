import type { ReactElement } from 'react';

import { OpenSyncButton } from '@/components/OpenSyncButton';
import { QuestionLink } from '@/components/submit/QuestionLink';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import type { SubmitReview } from '@/lib/checklists/submitChecklist';
import { formatCount } from '@/lib/formatting';

interface SubmitBlockersProps {
  review: SubmitReview;
  onQuestionPress: (questionId: string) => void;
}

export function SubmitBlockers({ review, onQuestionPress }: SubmitBlockersProps): ReactElement {
  const { missingQuestions, rejectedQuestions } = review;

  return (
    <>
      {rejectedQuestions.length > 0 && (
        <>
          <Banner
            tone="errorContainer"
            icon="alert-octagon-outline"
            title={`${formatCount(rejectedQuestions.length, 'question')} to resolve`}
            message="You can sign off once every change is accepted or dismissed."
          >
            <OpenSyncButton />
          </Banner>
          <RowGroup>
            {rejectedQuestions.map(({ question, reason }) => (
              <QuestionLink key={question.id} question={question} onPress={onQuestionPress}>
                <Text variant="secondaryStrong" color="error">
                  {reason}
                </Text>
              </QuestionLink>
            ))}
          </RowGroup>
        </>
      )}
      {missingQuestions.length > 0 && (
        <>
          <Banner
            tone="warning"
            icon="alert-outline"
            title={`${formatCount(missingQuestions.length, 'question')} to go`}
            message={`Answer ${missingQuestions.length === 1 ? 'this' : 'these'} before you sign off.`}
          />
          <RowGroup>
            {missingQuestions.map((question) => (
              <QuestionLink key={question.id} question={question} onPress={onQuestionPress} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
