import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/theme';

import { SearchField } from './SearchField';

interface SearchBarProps {
  query: string;
  onChangeQuery: (query: string) => void;
  onScan: () => void;
}

export function SearchBar({ query, onChangeQuery, onScan }: SearchBarProps): ReactElement {
  function handleScan(): void {
    Keyboard.dismiss();
    onScan();
  }

  return (
    <View style={styles.row}>
      <SearchField
        label="Search"
        placeholder="Tag, name or checklist"
        value={query}
        onChangeText={onChangeQuery}
        containerStyle={styles.field}
      />
      <IconButton icon="qrcode-scan" label="Scan a tag" variant="outlined" onPress={handleScan} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});
