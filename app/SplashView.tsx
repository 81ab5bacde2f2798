import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/ui/Logo';
import { useAppTheme } from '@/components/ui/useAppTheme';

/** Continues the native splash screen while the fonts and the database open. */
export function SplashView(): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Bluetag"
      style={[styles.splash, { backgroundColor: colors.background }]}
    >
      <Logo height={128} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
