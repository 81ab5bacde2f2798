import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { TOUCH_TARGETS } from '@/constants/theme';
import { selectSyncStatus } from '@/store/syncStatusSlice';

import { getSyncStatusAppearance } from './syncStatusAppearance';
import { Chip } from './ui/Chip';
import { useIsSmallScreen } from './ui/useIsSmallScreen';

interface SyncStatusChipProps {
  /** A compact chip shows the icon and count only; screen readers still speak the whole label. */
  size?: 'full' | 'compact';
}

export function SyncStatusChip({ size = 'full' }: SyncStatusChipProps): ReactElement {
  const navigation = useNavigation();
  const status = useSelector(selectSyncStatus);
  const { label, tone, icon } = getSyncStatusAppearance(status);
  const isIconHidden = useIsSmallScreen() && size === 'full' && status.kind !== 'synced';
  const compactLabel = status.kind === 'synced' ? '' : String(status.count);

  return (
    <Chip
      label={size === 'full' ? label : compactLabel}
      aria-label={label}
      accessibilityHint="Opens Sync"
      icon={isIconHidden ? undefined : icon}
      tone={tone}
      onPress={() => navigation.navigate('Tabs', { screen: 'Sync' }, { pop: true })}
      style={styles[size]}
    />
  );
}

const styles = StyleSheet.create({
  full: { flexShrink: 1 },
  // Wide enough for two digits, so that the header does not shift with each answer.
  compact: { minWidth: TOUCH_TARGETS.large + 4 },
});
