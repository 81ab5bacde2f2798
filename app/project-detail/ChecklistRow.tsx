import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { ChecklistSummary } from '@/lib/checklists/checklistSummaries';
import { getProgressFraction } from '@/lib/checklists/progress';

import { getStatusBadge } from './statusBadge';

interface ChecklistRowProps {
  checklist: ChecklistSummary;
  needsAttention: boolean;
  onPress: () => void;
}

export function ChecklistRow({
  checklist,
  needsAttention,
  onPress,
}: ChecklistRowProps): ReactElement {
  const { equipmentTag, equipmentName, location, title } = checklist;
  const { answeredCount, requiredCount, noCount } = checklist;
  const badge = getStatusBadge(checklist, needsAttention);
  const progress = getProgressFraction(checklist);
  // Imported lists often repeat the tag as the name.
  const details = compact([equipmentName !== equipmentTag && equipmentName, location]);
  const progressLabel = `${answeredCount}/${requiredCount}`;
  const noLabel = noCount > 0 && `${noCount} No`;
  const labelParts = [equipmentTag, noLabel, badge.label, title, progressLabel, ...details];

  return (
    <Row aria-label={compact(labelParts).join(', ')} onPress={onPress}>
      <View style={styles.badges}>
        <Tag tag={equipmentTag} />
        {noLabel && <Badge label={noLabel} tone="error" />}
        <View style={styles.status}>
          <Badge {...badge} />
        </View>
      </View>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          <Text variant="mono" color="textSecondary">
            {progressLabel}
          </Text>
        </View>
        {details.length > 0 && <Text variant="secondary">{details.join(' · ')}</Text>}
      </View>
      <ProgressBar
        variant="thin"
        label="Required questions answered"
        color={progress === 1 ? 'success' : 'primary'}
        progress={progress}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xs },
  status: { marginLeft: 'auto', maxWidth: '100%' },
  text: { marginVertical: SPACING.xs / 2 },
  titleRow: { flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
});
