import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHOICE_LABELS } from '@/components/answerLabels';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { type ColorName, SPACING } from '@/constants/theme';
import type { SubmitReview } from '@/lib/checklists/submitChecklist';

interface AnswerTallyProps {
  label: string;
  review: SubmitReview;
}

export function AnswerTally({ label, review }: AnswerTallyProps): ReactElement {
  const { choiceCounts, photoCount } = review;
  const columns: { name: string; count: number; color?: ColorName }[] = [
    { name: CHOICE_LABELS.yes, count: choiceCounts.yes },
    {
      name: CHOICE_LABELS.no,
      count: choiceCounts.no,
      color: choiceCounts.no > 0 ? 'error' : 'text',
    },
    { name: CHOICE_LABELS.na, count: choiceCounts.na },
    { name: photoCount === 1 ? 'Photo' : 'Photos', count: photoCount },
  ];

  return (
    <View style={styles.container}>
      <SectionLabel label={label} />
      <View testID="answer-tally" style={styles.row}>
        {columns.map(({ name, count, color }) => (
          <View key={name} accessible style={styles.column}>
            <Text variant="monoLarge" color={color}>
              {count}
            </Text>
            <Text variant="label" color={color}>
              {name}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  column: { flexGrow: 1, minWidth: '24%', alignItems: 'center' },
});
