import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';

/** The counter is hidden while more characters than this remain. */
const MAX_REMAINING_COUNT = 100;

interface CharacterCounterProps {
  length: number;
  maxLength: number;
}

export function CharacterCounter({
  length,
  maxLength,
}: CharacterCounterProps): ReactElement | null {
  if (maxLength - length > MAX_REMAINING_COUNT) return null;

  const isAtLimit = length >= maxLength;
  return (
    <Text variant="monoSmall" color={isAtLimit ? 'error' : 'textSecondary'} style={styles.counter}>
      {isAtLimit && 'Limit reached · '}
      {length}/{maxLength}
    </Text>
  );
}

const styles = StyleSheet.create({
  counter: { textAlign: 'right' },
});
