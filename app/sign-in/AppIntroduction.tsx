import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

export function AppIntroduction(): ReactElement {
  return (
    <View style={styles.introduction}>
      <Logo />
      <Text role="heading" variant="wordmark">
        Bluetag
      </Text>
      <Text variant="bodyLarge" color="textSecondary">
        Commissioning checklists that work where the signal doesn’t.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.lg, marginBottom: SPACING.sm },
});
