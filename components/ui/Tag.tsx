import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TONES } from '@/constants/theme';

import { Text } from './Text';
import { useAppTheme } from './useAppTheme';

interface TagProps {
  tag: string;
  /** Without it, a long tag wraps: similar tags often differ only in their last characters. */
  numberOfLines?: number;
}

export function Tag({ tag, numberOfLines }: TagProps): ReactElement {
  const { colors } = useAppTheme();
  const { fill, content } = TONES.inverse;

  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }]}>
      <Text
        variant="monoSmall"
        color={content}
        numberOfLines={numberOfLines}
        ellipsizeMode={numberOfLines === 1 ? 'middle' : 'tail'}
      >
        {tag}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: SPACING.xl,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs / 2,
    borderRadius: RADII.badge,
  },
});
