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
  const labelParts = [
    equipmentTag,
    title,
    ...details,
    badge.label,
    `${answeredCount} of ${requiredCount} answered`,
    noCount > 0 && `${noCount} No`,
  ];

  return (
    <Row aria-label={compact(labelParts).join(', ')} onPress={onPress}>
      <View style={styles.badges}>
        <View style={styles.identity}>
          <Tag tag={equipmentTag} />
          {noCount > 0 && <Badge label={`${noCount} No`} tone="error" />}
        </View>
        <Badge {...badge} />
      </View>
      <View style={styles.summary}>
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          {details.length > 0 && <Text variant="secondary">{details.join(' · ')}</Text>}
        </View>
        <Text variant="mono" color="textSecondary">{`${answeredCount}/${requiredCount}`}</Text>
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
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  identity: { flexDirection: 'row', flexShrink: 1, alignItems: 'flex-start', gap: SPACING.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginVertical: SPACING.xs / 2,
  },
  text: { flex: 1 },
});
