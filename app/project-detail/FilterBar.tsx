import { type ReactElement, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FilterChip } from '@/components/ui/FilterChip';
import { SPACING } from '@/constants/theme';
import type { ListCriteria, StatusFilter } from '@/lib/projects/filterChecklists';

import { LocationSheet } from './LocationSheet';

const STATUS_FILTERS: { status: StatusFilter; label: string }[] = [
  { status: 'all', label: 'All' },
  { status: 'open', label: 'Open' },
  { status: 'has_no', label: 'Has a No' },
  { status: 'submitted', label: 'Submitted' },
];

interface FilterBarProps {
  criteria: ListCriteria;
  locations: string[];
  onChange: (changes: Partial<ListCriteria>) => void;
}

export function FilterBar({ criteria, locations, onChange }: FilterBarProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function handleSelectLocation(location: string | null): void {
    setIsSheetOpen(false);
    onChange({ location });
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.row, styles.content]}
      >
        {locations.length > 0 && (
          <Chip
            label=""
            aria-label="Filter by location"
            icon="map-marker-outline"
            tone={criteria.location === null ? 'surface' : 'inverse'}
            onPress={openSheet}
          />
        )}
        <View role="radiogroup" aria-label="Status" style={styles.row}>
          {STATUS_FILTERS.map(({ status, label }) => (
            <FilterChip
              key={status}
              label={label}
              isSelected={status === criteria.status}
              onPress={() => onChange({ status })}
              style={styles.chip}
            />
          ))}
        </View>
      </ScrollView>
      {isSheetOpen && (
        <LocationSheet
          locations={locations}
          selectedLocation={criteria.location}
          onSelect={handleSelectLocation}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexGrow: 1, gap: SPACING.sm },
  content: { padding: SPACING.lg, paddingBottom: SPACING.xs },
  chip: { flexGrow: 1 },
});
