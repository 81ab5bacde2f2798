import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTHS, RADII, SPACING, type Tone, TONES } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAppTheme } from './useAppTheme';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  size?: 'small' | 'large';
}

export function Badge({ label, tone, icon, size = 'small' }: BadgeProps): ReactElement {
  const { colors } = useAppTheme();
  const { fill, content } = TONES[tone];
  const isLarge = size === 'large';

  return (
    <View
      style={[
        styles.badge,
        isLarge && styles.large,
        { backgroundColor: colors[fill], borderColor: colors.outline },
      ]}
    >
      {icon && <Icon name={icon} size={isLarge ? 18 : 14} color={content} />}
      <Text variant={isLarge ? 'label' : 'badge'} color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.badge,
  },
  large: { minHeight: 34, borderWidth: BORDER_WIDTHS.outline, borderRadius: RADII.control },
  label: { flexShrink: 1 },
});
