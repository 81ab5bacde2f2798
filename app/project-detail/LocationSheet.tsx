import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Option } from '@/components/ui/OptionRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { foldCase } from '@/lib/projects/searchText';

import { SearchField } from './SearchField';

const ALL_LOCATIONS: Option<string | null> = { value: null, label: 'All locations' };

interface LocationSheetProps {
  locations: string[];
  selectedLocation: string | null;
  onSelect: (location: string | null) => void;
  onDismiss: () => void;
}

export function LocationSheet({
  locations,
  selectedLocation,
  onSelect,
  onDismiss,
}: LocationSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const foldedQuery = foldCase(query.trim());
  const matches = locations
    .filter((location) => foldCase(location).includes(foldedQuery))
    .map((location) => ({ value: location, label: location }));

  return (
    <OptionSheet
      isFullHeight
      title="Location"
      options={foldedQuery === '' ? [ALL_LOCATIONS, ...matches] : matches}
      selectedValue={selectedLocation}
      onSelect={onSelect}
      onDismiss={onDismiss}
    >
      <SearchField
        label="Search locations"
        placeholder="Room, floor or area"
        value={query}
        onChangeText={setQuery}
      />
      {matches.length === 0 && (
        <Text color="textSecondary" style={styles.noMatch}>
          No location matches. Try fewer characters.
        </Text>
      )}
    </OptionSheet>
  );
}

const styles = StyleSheet.create({
  noMatch: { marginTop: SPACING.lg },
});
