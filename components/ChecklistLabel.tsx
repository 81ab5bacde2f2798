import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING, type TextVariant } from '@/constants/theme';

import { Tag } from './ui/Tag';
import { Text } from './ui/Text';

interface ChecklistLabelProps {
  tag: string;
  title: string;
  titleVariant?: TextVariant;
  /** Limits the tag and the title, each. */
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

/** An equipment tag and a title, which moves below the tag when both do not fit on one line. */
export function ChecklistLabel({
  tag,
  title,
  titleVariant = 'bodyStrong',
  numberOfLines,
  style,
}: ChecklistLabelProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Tag tag={tag} numberOfLines={numberOfLines} />
      <Text variant={titleVariant} numberOfLines={numberOfLines} style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
