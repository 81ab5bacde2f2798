import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OpenSyncButton } from '@/components/OpenSyncButton';
import { Banner } from '@/components/ui/Banner';
import { SPACING } from '@/constants/theme';

export function AccessRemovedBanner(): ReactElement {
  return (
    <Banner
      tone="errorContainer"
      icon="lock-outline"
      title="Your access was removed"
      message="This project is read-only. It stays on this phone until you handle your changes."
      style={styles.banner}
    >
      <OpenSyncButton />
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginTop: SPACING.lg },
});
