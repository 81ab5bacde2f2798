import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAnswerContent } from '@/components/answerLabels';
import { QuestionLink } from '@/components/submit/QuestionLink';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { SubmitReview } from '@/lib/checklists/submitChecklist';

interface NoAnswerListProps {
  noAnswers: SubmitReview['noAnswers'];
  onQuestionPress: (questionId: string) => void;
}

export function NoAnswerList({
  noAnswers,
  onQuestionPress,
}: NoAnswerListProps): ReactElement | null {
  if (noAnswers.length === 0) return null;

  return (
    <View style={styles.container}>
      <SectionLabel label="Answered No" />
      <RowGroup>
        {noAnswers.map(({ question, note }) => (
          <QuestionLink key={question.id} question={question} onPress={onQuestionPress}>
            <Text variant="secondary">{formatAnswerContent(question, 'note', note)}</Text>
          </QuestionLink>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
});
