import { type ReactElement, type ReactNode, use } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { type ColorName, type TextVariant, TYPOGRAPHY } from '@/constants/theme';

import { MaxTextScaleContext } from './MaxTextScaleContext';
import { useAppTheme } from './useAppTheme';

/** Above this size, one word of a title is wider than a small screen. */
const MAX_SCALED_FONT_SIZE = 40;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  children: ReactNode;
}

export function Text({ variant = 'body', color, style, ...textProps }: TextProps): ReactElement {
  const { colors } = useAppTheme();
  const maxSubtreeScale = use(MaxTextScaleContext);
  const typography = TYPOGRAPHY[variant];
  const maxVariantScale = Math.max(1, MAX_SCALED_FONT_SIZE / typography.fontSize);
  const defaultColor = variant === 'secondary' ? 'textSecondary' : 'text';

  return (
    <PaperText
      maxFontSizeMultiplier={Math.min(maxSubtreeScale, maxVariantScale)}
      style={[typography, { color: colors[color ?? defaultColor] }, style]}
      {...textProps}
    />
  );
}
