import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { Section } from '@/lib/checklists/sections';

interface SectionHeaderProps {
  section: Section;
  answeredCount: number;
  requiredCount: number;
  isEditable: boolean;
}

export const SectionHeader = memo(function SectionHeader({
  section,
  answeredCount,
  requiredCount,
  isEditable,
}: SectionHeaderProps): ReactElement {
  return (
    <SectionLabel
      label={`${section.number} · ${section.title}`}
      style={[styles.header, !isEditable && styles.aboveRowGroup]}
      trailing={
        isEditable && (
          <Text variant="monoSmall" color="textSecondary">
            {requiredCount > 0 ? `${answeredCount}/${requiredCount}` : 'Optional'}
          </Text>
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.lg },
  aboveRowGroup: { paddingBottom: SPACING.md },
});
