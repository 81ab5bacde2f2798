import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { BORDER_WIDTHS, RADII } from '@/constants/theme';

import { useAppTheme } from './useAppTheme';

interface ProgressBarProps {
  /** A fraction from 0 to 1. */
  progress: number;
  /** The name that screen readers speak. */
  label: string;
  color?: 'primary' | 'success' | 'warning';
  variant?: 'outlined' | 'thin';
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  label,
  color = 'primary',
  variant = 'outlined',
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useAppTheme();
  const percent = clamp(progress, 0, 1) * 100;
  const trackColor = variant === 'thin' ? colors.divider : colors.surface;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles[variant], { backgroundColor: trackColor, borderColor: colors.outline }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  outlined: { height: 12, borderWidth: BORDER_WIDTHS.outline, borderRadius: RADII.badge },
  thin: { height: 6 },
  fill: { height: '100%' },
});
