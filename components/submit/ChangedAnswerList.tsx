import type { ReactElement } from 'react';

import { formatAnswerContent } from '@/components/answerLabels';
import { Attribution } from '@/components/Attribution';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import type { ChangedAnswer } from '@/lib/checklists/submittedAnswers';

import { QuestionLink } from './QuestionLink';

interface ChangedAnswerListProps {
  changes: ChangedAnswer[];
  onQuestionPress: (questionId: string) => void;
}

export function ChangedAnswerList({
  changes,
  onQuestionPress,
}: ChangedAnswerListProps): ReactElement | null {
  if (changes.length === 0) return null;

  return (
    <RowGroup>
      {changes.map(({ question, field, submittedContent, currentRevision }) => (
        <QuestionLink key={`${question.id}/${field}`} question={question} onPress={onQuestionPress}>
          <Text variant="secondary">
            {field === 'note' ? 'Note was' : 'Was'}:{' '}
            {formatAnswerContent(question, field, submittedContent)}
          </Text>
          <Text variant="bodyStrong">
            Now: {formatAnswerContent(question, field, currentRevision?.content ?? null)}
          </Text>
          {currentRevision && <Attribution revision={currentRevision} />}
        </QuestionLink>
      ))}
    </RowGroup>
  );
}
