import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING, TYPOGRAPHY } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text, type TextProps } from './Text';

interface IconTextProps extends Omit<TextProps, 'style'> {
  icon: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A line of text that starts with an icon of the same colour. */
export function IconText({
  icon,
  variant = 'secondary',
  color = 'textSecondary',
  style,
  ...textProps
}: IconTextProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={TYPOGRAPHY[variant].lineHeight - 1} color={color} />
      <Text variant={variant} color={color} style={styles.text} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
