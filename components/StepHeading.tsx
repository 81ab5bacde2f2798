import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Text } from './ui/Text';

interface StepHeadingProps {
  title: string;
  /** The text below the title. */
  children: ReactNode;
}

export function StepHeading({ title, children }: StepHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.md },
});
