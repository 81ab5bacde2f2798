import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { ScreenScrollView } from './ui/ScreenScrollView';

interface StepLayoutProps {
  navigationButton?: ReactNode;
  children: ReactNode;
}

/** The layout of a sign-in or first sync step, which has no header. */
export function StepLayout({ navigationButton, children }: StepLayoutProps): ReactElement {
  return (
    <>
      {navigationButton && <View style={styles.navigationBar}>{navigationButton}</View>}
      <ScreenScrollView padding={SPACING.xl} contentContainerStyle={styles.scrollContent}>
        {!navigationButton && <View style={styles.topSpacer} />}
        <View style={styles.content}>{children}</View>
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  navigationBar: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
  scrollContent: { gap: 0 },
  // Collapses on a small phone.
  topSpacer: { flexGrow: 1, maxHeight: SPACING.xxl + SPACING.lg },
  content: { gap: SPACING.xl },
});
