import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '@/components/ui/useAppTheme';
import { SPACING } from '@/constants/theme';

const FRAME_TO_WINDOW_HEIGHT_RATIO = 0.3;
const CORNERS_PATH = 'M0 20V0H20 M80 0H100V20 M100 80V100H80 M20 100H0V80';

/** Dims the camera's image around a square, and places `children` along the bottom edge. */
export function ScanFrame({ children }: PropsWithChildren): ReactElement {
  const { colors } = useAppTheme();
  const frameSize = Math.round(useWindowDimensions().height * FRAME_TO_WINDOW_HEIGHT_RATIO);
  const scrimStyle = [styles.scrim, { backgroundColor: colors.background }];

  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={scrimStyle} />
      <View aria-hidden style={styles.frameRow}>
        <View style={scrimStyle} />
        <Svg width={frameSize} height={frameSize} viewBox="0 0 100 100">
          <Path d={CORNERS_PATH} fill="none" stroke={colors.primary} strokeWidth={5} />
        </Svg>
        <View style={scrimStyle} />
      </View>
      <View style={[scrimStyle, styles.bottomScrim]} />
      <View style={styles.message}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, opacity: 0.6 },
  // Reserves the height of a result, which would otherwise cover the frame on a small screen.
  bottomScrim: { minHeight: 208 },
  frameRow: { flexDirection: 'row' },
  message: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, bottom: SPACING.lg },
});
