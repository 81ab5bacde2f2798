import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Text } from './Text';

interface SectionLabelProps {
  label: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({ label, trailing, style }: SectionLabelProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="label" style={styles.label}>
        {label}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
