import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChecklistLabel } from '@/components/ChecklistLabel';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { ChecklistSummary } from '@/lib/checklists/checklistSummaries';

interface ContinueCardProps {
  checklist: ChecklistSummary;
}

export function ContinueCard({ checklist }: ContinueCardProps): ReactElement {
  const navigation = useNavigation();
  const { id, equipmentTag, title, answeredCount, requiredCount } = checklist;

  return (
    <Card
      tone="info"
      aria-label={`Continue ${equipmentTag}, ${title}, ${answeredCount}/${requiredCount} answered`}
      onPress={() => navigation.navigate('Checklist', { checklistId: id })}
    >
      <Text variant="label">Continue</Text>
      <View style={styles.row}>
        <ChecklistLabel tag={equipmentTag} title={title} numberOfLines={1} style={styles.label} />
        <Text variant="mono">{`${answeredCount}/${requiredCount}`}</Text>
        <Icon name="arrow-right" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
