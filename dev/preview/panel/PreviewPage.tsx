import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { useAppTheme } from '@/components/ui/useAppTheme';
import { BORDER_WIDTHS, SPACING } from '@/constants/theme';

import { DeviceCard } from './DeviceCard';
import { ServerCard } from './ServerCard';
import { SignInCard } from './SignInCard';

export const MIN_PANEL_WINDOW_WIDTH = 860;

const DEVICE_SIZE = { width: 390, height: 844 };
const DEVICE_CORNER_RADIUS = 20;
const COLUMN_WIDTH = 380;

export function PreviewPage(): ReactElement {
  const { colors } = useAppTheme();
  const { width } = useWindowDimensions();

  return (
    <View style={[styles.page, { backgroundColor: colors.background }]}>
      <iframe
        title="Bluetag"
        src={window.location.href}
        style={{
          ...DEVICE_SIZE,
          maxHeight: '100%',
          flexShrink: 0,
          border: `${BORDER_WIDTHS.rule}px solid ${colors.outline}`,
          borderRadius: DEVICE_CORNER_RADIUS,
        }}
      />
      {width >= MIN_PANEL_WINDOW_WIDTH && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
          <View style={styles.title}>
            <Logo height={36} />
            <Text role="heading" variant="title">
              Bluetag preview
            </Text>
          </View>
          <View style={styles.column}>
            <SignInCard />
            <ServerCard />
          </View>
          <View style={styles.column}>
            <DeviceCard />
          </View>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    padding: SPACING.lg,
  },
  panel: {
    height: '100%',
    maxHeight: DEVICE_SIZE.height,
    maxWidth: 2 * COLUMN_WIDTH + SPACING.xxl,
  },
  panelContent: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.lg },
  title: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  column: { flexBasis: COLUMN_WIDTH, flexGrow: 1, flexShrink: 1, gap: SPACING.lg },
});
