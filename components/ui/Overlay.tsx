import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use, useEffect } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/constants/theme';

import { SetOverlayCountContext } from './OverlayHost';
import { useAppTheme } from './useAppTheme';
import { useBackButton } from './useBackButton';

interface OverlayProps {
  isVisible: boolean;
  /** The name that screen readers speak. */
  label: string;
  /** Called for a press on the backdrop, Android's back button and the iOS escape gesture. */
  onDismiss: () => void;
  /** Positions `children` in the area above the keyboard. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The modal layer of dialogs and sheets. It hides while another screen covers its own. */
export function Overlay({
  isVisible,
  label,
  onDismiss,
  style,
  children,
}: OverlayProps): ReactElement | null {
  const { colors } = useAppTheme();
  const setOverlayCount = use(SetOverlayCountContext);
  const isShown = useIsFocused() && isVisible;
  useBackButton(isShown, onDismiss);

  useEffect(() => {
    if (!isShown) return;
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [isShown, setOverlayCount]);

  if (!isShown) return null;

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" style={styles.layer}>
          <View style={[styles.layer, style]}>{children}</View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
});
