import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, TOUCH_TARGETS } from '@/constants/theme';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useAppTheme } from './useAppTheme';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  trailing?: ReactNode;
}

interface OptionRowProps {
  option: Option<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ option, isSelected, onPress }: OptionRowProps): ReactElement {
  const { colors } = useAppTheme();
  const { label, description, trailing } = option;

  return (
    <Row
      aria-label={isSelected ? `${label}, selected` : undefined}
      trailing={isSelected ? <Icon name="check-bold" color="primary" /> : trailing}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: colors.primaryContainer }]}
    >
      <Text variant="bodyStrong">{label}</Text>
      {description !== undefined && <Text variant="secondary">{description}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGETS.large, paddingHorizontal: SPACING.lg },
});
