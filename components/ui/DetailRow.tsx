import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Row } from './Row';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
}

export function DetailRow({ label, value }: DetailRowProps): ReactElement {
  return (
    <Row accessible>
      <View style={styles.line}>
        <Text>{label}</Text>
        <Text variant="monoSmall" color="textSecondary" style={styles.value}>
          {value}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  value: { flexShrink: 1 },
});
