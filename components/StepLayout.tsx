import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { ScreenScrollView } from './ui/ScreenScrollView';
import { useIsSmallScreen } from './ui/useIsSmallScreen';

interface StepLayoutProps {
  navigationButton?: ReactNode;
  children: ReactNode;
}

/** The layout of a sign-in or first sync step, which has no header. */
export function StepLayout({ navigationButton, children }: StepLayoutProps): ReactElement {
  const hasTopMargin = !useIsSmallScreen() && !navigationButton;

  return (
    <>
      {navigationButton && <View style={styles.navigationBar}>{navigationButton}</View>}
      <ScreenScrollView padding={SPACING.xl}>
        <View style={[styles.content, hasTopMargin && styles.topMargin]}>{children}</View>
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  navigationBar: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
  topMargin: { marginTop: SPACING.xxl + SPACING.lg },
  content: { gap: SPACING.xl },
});
