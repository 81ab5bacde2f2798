import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';

export function AccessRemovedBanner(): ReactElement {
  const navigation = useNavigation();

  return (
    <Banner
      tone="errorContainer"
      icon="lock-outline"
      title="Your access was removed"
      message="This project is read-only. It stays on this phone until you handle your changes."
      style={styles.banner}
    >
      <Button
        label="Review in Sync"
        variant="secondary"
        size="medium"
        onPress={() => navigation.navigate('Tabs', { screen: 'Sync' }, { pop: true })}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginTop: SPACING.lg },
});
