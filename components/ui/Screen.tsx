import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastOutlet } from './ToastOutlet';
import { useAppTheme } from './useAppTheme';

interface ScreenProps {
  /** A `ScreenHeader`. Without one, the body starts below the status bar. */
  header?: ReactNode;
  /** A `ScreenFooter`. */
  footer?: ReactNode;
  background?: 'background' | 'surface';
  children?: ReactNode;
}

/** The root of every route. The toast is drawn inside the body, clear of the footer and tab bar. */
export function Screen({
  header,
  footer,
  background = 'background',
  children,
}: ScreenProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors[background],
          paddingTop: header ? 0 : insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {isFocused && <StatusBar style={dark ? 'light' : 'dark'} />}
      {header}
      <View style={styles.fill}>
        {children}
        {isFocused && <ToastOutlet isAboveFooter={Boolean(footer)} />}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
