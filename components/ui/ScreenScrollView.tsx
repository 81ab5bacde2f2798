import type { ReactElement } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING, TOUCH_TARGETS } from '@/constants/theme';

import { useBottomInset } from './useBottomInset';

/** Keeps a focused field's error line and the button after it above the keyboard. */
const KEYBOARD_OFFSET = 2 * TOUCH_TARGETS.large + SPACING.xl;

interface ScreenScrollViewProps extends Omit<ScrollViewProps, 'contentContainerStyle'> {
  padding?: number;
}

export function ScreenScrollView({
  padding = SPACING.lg,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  const bottomInset = useBottomInset();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { padding, paddingBottom: padding + bottomInset }]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg },
});
