import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

interface PageMessageProps {
  icon: IconName;
  title: string;
  message: string;
  /** An action, shown below the text. */
  children?: ReactNode;
}

/** Replaces an image. Unlike EmptyState, it fits between a viewer's bars on a small screen. */
export function PageMessage({ icon, title, message, children }: PageMessageProps): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Icon name={icon} size={48} color="textSecondary" />
      <Text role="heading" variant="heading" style={styles.centered}>
        {title}
      </Text>
      <Text color="textSecondary" style={[styles.centered, styles.message]}>
        {message}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  centered: { textAlign: 'center' },
  message: { marginBottom: SPACING.sm },
});
