import type { ReactElement, ReactNode } from 'react';
import {
  type AccessibilityProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { BORDER_WIDTHS, SPACING, TOUCH_TARGETS } from '@/constants/theme';

import { useAppTheme } from './useAppTheme';

interface RowProps extends AccessibilityProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Row({
  leading,
  trailing,
  onPress,
  style,
  children,
  ...accessibilityProps
}: RowProps): ReactElement {
  const { colors } = useAppTheme();

  const content = (
    <View style={[styles.row, style]}>
      {leading}
      <View style={styles.body}>{children}</View>
      {trailing}
    </View>
  );

  if (!onPress) return <View {...accessibilityProps}>{content}</View>;

  return (
    <TouchableRipple
      role="button"
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={onPress}
      {...accessibilityProps}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGETS.medium,
    paddingHorizontal: SPACING.lg - BORDER_WIDTHS.outline,
    paddingVertical: SPACING.md,
  },
  body: { flex: 1, gap: SPACING.xs },
});
