import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type Tone, TONES } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { type ControlProps, PressableSurface } from './PressableSurface';
import { Text } from './Text';

export interface ChipProps extends ControlProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Chip({
  label,
  icon,
  tone = 'surface',
  style,
  ...controlProps
}: ChipProps): ReactElement {
  const color = TONES[tone].content;

  return (
    <PressableSurface aria-label={label} tone={tone} style={[styles.chip, style]} {...controlProps}>
      {icon && <Icon name={icon} size={label === '' ? 24 : 18} color={color} />}
      {label !== '' && (
        <Text variant="chip" color={color} numberOfLines={3} style={styles.label}>
          {label}
        </Text>
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
