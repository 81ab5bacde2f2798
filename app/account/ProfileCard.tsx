import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import type { Account } from '@/lib/api/types';

interface ProfileCardProps {
  account: Account;
}

export function ProfileCard({ account }: ProfileCardProps): ReactElement {
  return (
    <Card isRaised accessible style={styles.card}>
      <Card tone="primary" style={styles.avatar}>
        <Icon name="account-hard-hat" size={40} color="onPrimary" />
      </Card>
      <View style={styles.text}>
        <Text variant="heading">{account.displayName}</Text>
        <Text variant="secondary">{account.email}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.xs,
  },
  avatar: { padding: SPACING.sm, borderRadius: RADII.control },
  text: { flexShrink: 1, gap: SPACING.xs / 2 },
});
