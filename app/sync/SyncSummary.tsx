import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/IconText';
import { useManualSync } from '@/components/useManualSync';
import { SPACING } from '@/constants/theme';
import { selectSyncState, selectSyncStatus } from '@/store/syncStatusSlice';

import { StatusCard } from './StatusCard';

export function SyncSummary(): ReactElement {
  const navigation = useNavigation();
  const status = useSelector(selectSyncStatus);
  const isSessionExpired = useSelector(selectSyncState).failure === 'session_expired';
  // A confirmation would contradict a red status, and cover the actions of its cards.
  const { startSync, isSyncing } = useManualSync(
    status.kind === 'needs_attention' ? undefined : 'Sync finished.',
  );

  return (
    <View style={styles.summary}>
      <StatusCard />
      {isSessionExpired && (
        <Button label="Sign in again" icon="login" onPress={() => navigation.navigate('SignIn')} />
      )}
      <Button
        label="Sync Now"
        icon="sync"
        variant={isSessionExpired ? 'secondary' : 'primary'}
        isLoading={isSyncing}
        onPress={startSync}
      />
      {status.kind === 'synced' && (
        <IconText icon="cellphone-check" style={styles.hint}>
          Nothing is waiting to send. Without a signal, your work is saved on this phone and sent
          when you reconnect.
        </IconText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.lg + SPACING.xs },
  hint: { marginTop: SPACING.sm },
});
