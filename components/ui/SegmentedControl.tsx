import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTHS, RADII, SPACING } from '@/constants/theme';

import { PressableSurface } from './PressableSurface';
import { Text } from './Text';
import { useAppTheme } from './useAppTheme';

interface SegmentedControlProps<Value> {
  segments: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View role="tablist" style={[styles.control, { borderColor: colors.outline }]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <PressableSurface
            key={segment.value}
            role="tab"
            aria-label={segment.label}
            aria-selected={isSelected}
            tone={isSelected ? 'primary' : 'surface'}
            radius={0}
            onPress={() => onChange(segment.value)}
            style={styles.segment}
          >
            <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} style={styles.label}>
              {segment.label}
            </Text>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: BORDER_WIDTHS.outline,
    borderRadius: RADII.control,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 0,
  },
  label: { textAlign: 'center' },
});
