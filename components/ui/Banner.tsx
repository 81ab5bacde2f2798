import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING, type Tone, TONES } from '@/constants/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  isRaised?: boolean;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Actions, shown below the text. */
  children?: ReactNode;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  isRaised,
  onDismiss,
  style,
  children,
}: BannerProps): ReactElement {
  const color = TONES[tone].content;

  return (
    <Card tone={tone} isRaised={isRaised} style={[styles.card, style]}>
      <View style={styles.row}>
        <Icon name={icon} size={30} color={color} />
        <View accessible aria-live="polite" style={styles.text}>
          <Text variant="subheading" color={color}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="secondary" color={color}>
              {message}
            </Text>
          )}
        </View>
        {onDismiss && (
          <IconButton
            icon="close"
            label="Dismiss"
            tone={tone}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs / 2 },
  dismiss: { margin: -SPACING.sm },
});
