import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { StageProgress } from '@/lib/sync/firstSyncProgress';

interface StageRowProps {
  label: string;
  stage?: StageProgress;
}

export function StageRow({ label, stage }: StageRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      {stage?.isComplete ? (
        <Icon name="checkbox-marked" color="primary" />
      ) : (
        <Icon name="progress-download" color="textSecondary" />
      )}
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      <Text variant="monoSmall" color="textSecondary">
        {stage ? `${stage.doneCount}/${stage.totalCount}` : 'Waiting'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
