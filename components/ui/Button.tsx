import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  type ColorName,
  SPACING,
  type TextVariant,
  type Tone,
  TONES,
  TOUCH_TARGETS,
} from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { type ControlProps, PressableSurface } from './PressableSurface';
import { Text } from './Text';
import { useAppTheme } from './useAppTheme';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'quiet';

interface ButtonColors {
  tone: Tone;
  borderColor?: ColorName;
  shadowColor?: ColorName;
  contentColor?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { tone: 'primary', shadowColor: 'buttonShadow' },
  secondary: { tone: 'surface' },
  danger: { tone: 'error' },
  quiet: { tone: 'surface', borderColor: 'divider', contentColor: 'primary' },
};
const DISABLED_COLORS: ButtonColors = { tone: 'muted', borderColor: 'divider' };
const LABEL_VARIANTS = { large: 'button', medium: 'label' } satisfies Record<string, TextVariant>;

interface ButtonProps extends Omit<ControlProps, 'disabled'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'large' | 'medium';
  /** Replaces the variant's colours, for a selected or highlighted button. */
  tone?: Tone;
  icon?: IconName;
  iconPosition?: 'leading' | 'trailing';
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  tone,
  icon,
  iconPosition = 'leading',
  isLoading = false,
  isDisabled = false,
  style,
  ...controlProps
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const enabledColors: ButtonColors = tone ? { tone } : VARIANT_COLORS[variant];
  const { contentColor, ...surfaceColors } = isDisabled ? DISABLED_COLORS : enabledColors;
  const color = contentColor ?? TONES[surfaceColors.tone].content;
  const isQuiet = variant === 'quiet';

  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        { minHeight: TOUCH_TARGETS[size] },
        variant === 'primary' && styles.primary,
        isQuiet && styles.quiet,
        iconPosition === 'trailing' && styles.reversed,
        style,
      ]}
      {...surfaceColors}
      {...controlProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={22} color={color} />}
      <Text
        variant={isQuiet ? 'secondaryStrong' : LABEL_VARIANTS[size]}
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  // A primary button fills its row, so less padding only keeps its label from wrapping.
  primary: { paddingHorizontal: SPACING.sm },
  quiet: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  reversed: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1, textAlign: 'center' },
});
