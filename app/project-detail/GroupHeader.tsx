import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAppTheme } from '@/components/ui/useAppTheme';
import { SPACING } from '@/constants/theme';
import type { ChecklistGroup } from '@/lib/projects/filterChecklists';

interface GroupHeaderProps {
  group: ChecklistGroup;
  isExpanded: boolean;
  onPress: () => void;
}

export function GroupHeader({ group, isExpanded, onPress }: GroupHeaderProps): ReactElement {
  const { colors } = useAppTheme();
  const { equipmentType, checklists } = group;
  const submittedCount = checklists.filter(({ status }) => status !== 'open').length;
  const summary = `${submittedCount} of ${checklists.length} submitted`;

  return (
    <View style={{ backgroundColor: colors.background }}>
      <Row
        aria-label={`${equipmentType}, ${summary}`}
        aria-expanded={isExpanded}
        leading={<Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} />}
        onPress={onPress}
        style={styles.row}
      >
        <View style={styles.text}>
          <Text variant="label" style={styles.type}>
            {equipmentType}
          </Text>
          <Text variant="secondary">{summary}</Text>
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  text: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  type: { flexShrink: 1 },
});
