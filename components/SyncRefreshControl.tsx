import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAppTheme } from './ui/useAppTheme';
import { useManualSync } from './useManualSync';

/** Syncs on pull to refresh. On Android, ScrollView passes itself in through `props`. */
export function SyncRefreshControl(
  props: Pick<RefreshControlProps, 'children' | 'style'>,
): ReactElement {
  const { colors } = useAppTheme();
  const { startSync, isSyncing } = useManualSync();

  return (
    <RefreshControl
      refreshing={isSyncing}
      onRefresh={startSync}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
