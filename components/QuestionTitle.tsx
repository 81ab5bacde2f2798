import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Text } from './ui/Text';

interface QuestionTitleProps {
  /** The section and question position, such as "3.2". */
  number: string;
  text: string;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

export function QuestionTitle({
  number,
  text,
  numberOfLines,
  style,
}: QuestionTitleProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Text variant="monoSmall" color="textSecondary">
        {number}
      </Text>
      <Text variant="question" numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  text: { flex: 1 },
});
