import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { MOTION_DURATION_MS, SPACING, TONES } from '@/constants/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import type { ToastOptions } from './ToastProvider';
import { useAnnouncement } from './useAnnouncement';
import { useToast } from './useToast';

export function Toast({ message, tone = 'inverse', action }: ToastOptions): ReactElement {
  const { hideToast } = useToast();
  const color = TONES[tone].content;
  useAnnouncement(message);

  function handleActionPress(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Animated.View entering={FadeInDown.duration(MOTION_DURATION_MS)}>
      <Card isRaised tone={tone} style={styles.toast}>
        {tone === 'error' && <Icon name="alert-circle-outline" color={color} />}
        <Text role="alert" variant="bodyStrong" color={color} style={styles.message}>
          {message}
        </Text>
        {action ? (
          <Button
            label={action.label}
            variant="secondary"
            size="medium"
            onPress={handleActionPress}
          />
        ) : (
          <IconButton icon="close" label="Dismiss message" tone={tone} onPress={hideToast} />
        )}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.md,
  },
  message: { flex: 1, paddingVertical: SPACING.xs },
});
