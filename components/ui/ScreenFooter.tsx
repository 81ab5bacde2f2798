import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTHS, MAX_FIXED_TEXT_SCALE, SPACING } from '@/constants/theme';

import { MaxTextScaleContext } from './MaxTextScaleContext';
import { useAppTheme } from './useAppTheme';

/** Lays out a screen's main actions in a row above the home bar. */
export function ScreenFooter({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <MaxTextScaleContext value={MAX_FIXED_TEXT_SCALE}>
      <View
        style={[
          styles.footer,
          {
            paddingBottom: Math.max(insets.bottom + SPACING.sm, SPACING.lg),
            backgroundColor: colors.surface,
            borderColor: colors.outline,
          },
          style,
        ]}
        {...viewProps}
      />
    </MaxTextScaleContext>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: BORDER_WIDTHS.outline,
  },
});
