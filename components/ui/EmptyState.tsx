import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone, TONES } from '@/constants/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Actions, shown below the text. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'info',
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Card isRaised tone={tone} style={styles.illustration}>
        <Icon name={icon} size={60} color={TONES[tone].content} />
      </Card>
      <View style={styles.text}>
        <Text role="heading" variant="heading" style={styles.centered}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" style={styles.centered}>
            {message}
          </Text>
        )}
      </View>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
  },
  illustration: { padding: SPACING.xl },
  text: { alignSelf: 'stretch', gap: SPACING.sm },
  centered: { textAlign: 'center' },
  actions: { gap: SPACING.lg, minWidth: 232, maxWidth: '100%' },
});
