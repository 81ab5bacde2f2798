import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { useIsSmallScreen } from '@/components/ui/useIsSmallScreen';
import { SPACING } from '@/constants/theme';

export function AppIntroduction(): ReactElement {
  const isSmallScreen = useIsSmallScreen();

  return (
    <View style={styles.introduction}>
      <View style={[styles.brand, isSmallScreen && styles.row]}>
        <Logo height={isSmallScreen ? 56 : undefined} />
        <Text role="heading" variant={isSmallScreen ? 'display' : 'wordmark'}>
          Bluetag
        </Text>
      </View>
      <Text variant="bodyLarge" color="textSecondary">
        Commissioning checklists that work where the signal doesn’t.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.lg, marginBottom: SPACING.sm },
  brand: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
});
