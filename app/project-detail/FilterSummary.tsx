import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/IconText';
import { SPACING } from '@/constants/theme';
import { formatCount } from '@/lib/formatting';
import type { ListCriteria } from '@/lib/projects/filterChecklists';

import { SEGMENTS } from './segments';

interface FilterSummaryProps {
  criteria: ListCriteria;
  hiddenCount: number;
  onChange: (changes: Partial<ListCriteria>) => void;
}

export function FilterSummary({
  criteria: { kind, status, location },
  hiddenCount,
  onChange,
}: FilterSummaryProps): ReactElement | null {
  if (status === 'all' && location === null) return null;

  return (
    <View style={styles.row}>
      <View accessible aria-live="polite" style={styles.text}>
        {location !== null && (
          <IconText icon="map-marker-outline" variant="secondaryStrong" color="text">
            {location}
          </IconText>
        )}
        <IconText icon="filter-outline">
          {`${formatCount(hiddenCount, SEGMENTS[kind].noun)} hidden`}
        </IconText>
      </View>
      <Button
        label="Clear filters"
        variant="quiet"
        size="medium"
        onPress={() => onChange({ status: 'all', location: null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  text: { flex: 1, gap: SPACING.xs / 2 },
});
