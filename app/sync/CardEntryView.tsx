import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QuestionTitle } from '@/components/QuestionTitle';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { formatCount, formatDateTime, formatShortTime } from '@/lib/formatting';

import { AnswerComparison } from './AnswerComparison';
import type { CardEntry } from './listItems';
import { PhotoDetails } from './PhotoDetails';

interface CardEntryViewProps {
  entry: CardEntry;
}

export function CardEntryView({ entry }: CardEntryViewProps): ReactElement {
  const currentDate = useCurrentDate();

  if (entry.kind === 'submit') {
    const changeCount = entry.changedAnswers.length;
    return (
      <View>
        <Text variant="question">Your sign-off was not recorded</Text>
        <Text variant="secondary">
          {`You signed ${formatDateTime(entry.submittedAtLocal, currentDate)}.`}
          {changeCount > 0 && ` ${formatCount(changeCount, 'answer')} changed:`}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.entry}>
      <QuestionTitle number={entry.question.number} text={entry.question.text} />
      {entry.kind === 'answer_upsert' && (
        <AnswerComparison
          question={entry.question}
          field={entry.field}
          localLabel="You"
          localDetail={formatShortTime(entry.capturedAt, currentDate)}
          localContent={entry.content}
          serverRevision={entry.serverRevision}
        />
      )}
      {entry.kind === 'changed_answer' && (
        <AnswerComparison
          question={entry.question}
          field={entry.field}
          localLabel="You saw"
          localDetail="at sign-off"
          localContent={entry.submittedContent}
          serverRevision={entry.currentRevision}
        />
      )}
      {'photo' in entry && <PhotoDetails item={entry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: SPACING.sm },
});
