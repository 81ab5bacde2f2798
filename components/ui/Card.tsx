import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import {
  BORDER_WIDTHS,
  getHardShadow,
  RADII,
  SHADOW_OFFSET,
  SPACING,
  type Tone,
  TONES,
} from '@/constants/theme';

import { PressableSurface } from './PressableSurface';
import { useAppTheme } from './useAppTheme';

interface CardProps extends ViewProps {
  tone?: Tone;
  /** Adds the hard shadow that marks a top-level card. */
  isRaised?: boolean;
  onPress?: () => void;
  children: ReactNode;
}

export function Card({
  tone = 'surface',
  isRaised = false,
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useAppTheme();

  if (onPress) {
    return (
      <PressableSurface
        tone={tone}
        radius={RADII.card}
        shadowColor={isRaised ? 'cardShadow' : undefined}
        onPress={onPress}
        style={[styles.card, style]}
        {...viewProps}
      />
    );
  }

  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors[TONES[tone].fill], borderColor: colors.outline },
        isRaised && { marginRight: SHADOW_OFFSET, boxShadow: getHardShadow(colors.cardShadow) },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg - BORDER_WIDTHS.outline,
    borderWidth: BORDER_WIDTHS.outline,
    borderRadius: RADII.card,
  },
});
