import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatAnswerContent } from '@/components/answerLabels';
import { Attribution } from '@/components/Attribution';
import { Text } from '@/components/ui/Text';
import { type Answer, type AnswerField, getRevision } from '@/lib/answers/computeAnswer';
import { getFieldSyncState } from '@/lib/answers/getFieldSyncState';
import type { Question } from '@/lib/checklists/sections';

const FIELD_LABELS: Record<AnswerField, string> = {
  value: 'Answer on record',
  note: 'Note on record',
};

interface ServerRevisionLineProps {
  question: Question;
  field: AnswerField;
  answer: Answer;
}

/** Shows the server's content of a rejected field. */
export function ServerRevisionLine({
  question,
  field,
  answer,
}: ServerRevisionLineProps): ReactElement | null {
  const revision = answer.serverContent && getRevision(answer.serverContent, field);
  if (!revision || getFieldSyncState(answer, field) !== 'rejected') return null;

  return (
    <View>
      <Text variant="bodyStrong">
        {FIELD_LABELS[field]}: {formatAnswerContent(question, field, revision.content)}
      </Text>
      <Attribution revision={revision} />
    </View>
  );
}
