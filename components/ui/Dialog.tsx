import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

import { Card } from './Card';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  isVisible: boolean;
  title: string;
  onDismiss: () => void;
  /** The text, fields and buttons, which are stacked. One button must dismiss the dialog. */
  children: ReactNode;
}

export function Dialog({ isVisible, title, onDismiss, children }: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      onDismiss={onDismiss}
      style={[styles.overlay, { marginTop: insets.top, marginBottom: insets.bottom }]}
    >
      <Card isRaised style={styles.card}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  card: { flexShrink: 1, width: '100%', maxWidth: 420, padding: 0 },
  content: { gap: SPACING.lg, padding: SPACING.lg + SPACING.xs },
});
