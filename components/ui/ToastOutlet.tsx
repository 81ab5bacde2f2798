import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';

import { Toast } from './Toast';
import { CurrentToastContext } from './ToastProvider';
import { useBottomInset } from './useBottomInset';

interface ToastOutletProps {
  isAboveFooter: boolean;
}

/** Draws the current toast at the bottom of its parent, or above the keyboard. */
export function ToastOutlet({ isAboveFooter }: ToastOutletProps): ReactElement | null {
  const toast = use(CurrentToastContext);
  const bottomInset = useBottomInset();

  if (!toast) return null;

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.outlet}>
      <View style={[styles.margin, { marginBottom: isAboveFooter ? 0 : bottomInset }]}>
        <Toast {...toast} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  outlet: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  margin: { padding: SPACING.lg, pointerEvents: 'box-none' },
});
