import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/constants/theme';
import { formatCount } from '@/lib/formatting';
import type { ChecklistIndex } from '@/lib/projects/checklistIndex';
import { filterChecklists, type ListCriteria } from '@/lib/projects/filterChecklists';

import { SEGMENTS } from './segments';

interface EmptyListProps {
  index: ChecklistIndex;
  criteria: ListCriteria;
  hiddenCount: number;
  onChange: (changes: Partial<ListCriteria>) => void;
}

/** Says why the list has no rows, and offers the other segment if that one has any. */
export function EmptyList({
  index,
  criteria,
  hiddenCount,
  onChange,
}: EmptyListProps): ReactElement {
  const { noun, otherKind } = SEGMENTS[criteria.kind];
  const query = criteria.query.trim();
  const otherGroups = filterChecklists(index, { ...criteria, kind: otherKind }).groups;
  const otherCount = sumBy(otherGroups, (group) => group.checklists.length);
  const isFilteredOut = hiddenCount > 0;

  const otherSegmentButton = otherCount > 0 && (
    <Button
      label={`Show ${formatCount(otherCount, SEGMENTS[otherKind].noun)}`}
      variant="secondary"
      size="medium"
      onPress={() => onChange({ kind: otherKind })}
    />
  );

  if (query === '' && !isFilteredOut) {
    return (
      <View style={styles.emptySegment}>
        <EmptyState
          icon="clipboard-text-outline"
          title={`No ${noun}s yet`}
          message="Your project team adds them. Pull down to check again."
        >
          {otherSegmentButton}
        </EmptyState>
      </View>
    );
  }

  // A banner is short enough to stay visible above the keyboard.
  return (
    <Banner
      tone="info"
      icon={isFilteredOut ? 'filter-outline' : 'magnify'}
      title={`No ${noun}s match ${isFilteredOut ? 'these filters' : `“${query}”`}`}
      message={
        isFilteredOut ? 'Clear the filters to see the rest.' : 'Try part of the tag, or scan it.'
      }
      style={styles.banner}
    >
      {otherSegmentButton}
    </Banner>
  );
}

const styles = StyleSheet.create({
  emptySegment: { paddingTop: SPACING.sm },
  banner: { marginHorizontal: SPACING.lg, marginTop: SPACING.md },
});
