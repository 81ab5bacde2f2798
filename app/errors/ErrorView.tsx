import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useAppTheme } from '@/components/ui/useAppTheme';

interface ErrorViewProps {
  icon: IconName;
  title: string;
  message: string;
  /** The button that recovers from the error. */
  children: ReactNode;
}

/** Replaces the whole app, so it uses neither the navigator nor the database. */
export function ErrorView(props: ErrorViewProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[styles.view, { backgroundColor: colors.background }]}
    >
      <StatusBar style="auto" />
      <ScreenScrollView>
        <EmptyState tone="errorContainer" {...props} />
      </ScreenScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
