import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { getSyncStatusAppearance } from '@/components/syncStatusAppearance';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppTheme } from '@/components/ui/useAppTheme';
import { useIsSmallScreen } from '@/components/ui/useIsSmallScreen';
import { SPACING, TONES } from '@/constants/theme';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { selectSyncCounts, selectSyncState, selectSyncStatus } from '@/store/syncStatusSlice';

import { getStatusLines } from './statusLines';

export function StatusCard(): ReactElement {
  const currentDate = useCurrentDate();
  const { colors } = useAppTheme();
  const isSmallScreen = useIsSmallScreen();
  const state = useSelector(selectSyncState);
  const counts = useSelector(selectSyncCounts);
  const { label, icon, tone } = getSyncStatusAppearance(useSelector(selectSyncStatus));
  const color = TONES[tone].content;

  return (
    <Card isRaised tone={tone} style={styles.card}>
      <View style={styles.header}>
        <Icon name={icon} size={40} color={color} />
        {state.isSyncing && (
          <View style={styles.activity}>
            <ActivityIndicator aria-hidden color={colors[color]} />
            <Text variant="label" color={color}>
              Syncing…
            </Text>
          </View>
        )}
      </View>
      <Text
        role="heading"
        aria-live="polite"
        variant={isSmallScreen ? 'heading' : 'headline'}
        color={color}
      >
        {label}
      </Text>
      <View>
        {getStatusLines(state, counts, currentDate).map((line) => (
          <Text key={line} color={color}>
            {line}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  activity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
