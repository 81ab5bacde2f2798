import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { FirstSyncProgress } from '@/lib/sync/firstSyncProgress';

import { StageRow } from './StageRow';

interface ProgressCardProps {
  /** Null until the first page, which holds the totals, has arrived. */
  progress: FirstSyncProgress | null;
  isInterrupted?: boolean;
}

export function ProgressCard({ progress, isInterrupted = false }: ProgressCardProps): ReactElement {
  const fraction = progress?.fraction ?? 0;

  return (
    <Card isRaised style={styles.card}>
      <View style={styles.total}>
        <ProgressBar
          label="Copying your projects"
          progress={fraction}
          color={isInterrupted ? 'warning' : 'primary'}
          style={styles.bar}
        />
        <Text variant="mono">{Math.floor(fraction * 100)}%</Text>
      </View>
      <StageRow label="Projects" stage={progress?.projects} />
      <StageRow label="Checklists" stage={progress?.checklists} />
      <StageRow label="Reference images" stage={progress?.referenceImages} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.lg },
  total: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bar: { flex: 1 },
});
