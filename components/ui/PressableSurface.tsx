import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import {
  BORDER_WIDTHS,
  type ColorName,
  getHardShadow,
  RADII,
  SHADOW_OFFSET,
  type Tone,
  TONES,
  TOUCH_TARGETS,
} from '@/constants/theme';

import { useAppTheme } from './useAppTheme';

/** The props that a control passes through to its `PressableSurface`. */
export interface ControlProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
}

interface PressableSurfaceProps extends ControlProps {
  tone?: Tone;
  borderColor?: ColorName;
  shadowColor?: ColorName;
  radius?: number;
  children: ReactNode;
}

/** The bordered box of every control. A press tints it, or moves it onto its shadow if it has one. */
export function PressableSurface({
  tone = 'surface',
  borderColor = 'outline',
  shadowColor,
  radius = RADII.control,
  style,
  children,
  ...pressableProps
}: PressableSurfaceProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.surface,
        {
          backgroundColor: colors[TONES[tone].fill],
          borderColor: colors[borderColor],
          borderRadius: radius,
        },
        shadowColor && styles.raised,
        shadowColor &&
          (pressed ? styles.pressed : { boxShadow: getHardShadow(colors[shadowColor]) }),
        style,
      ]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          {pressed && <View style={[styles.tint, { backgroundColor: colors.pressed }]} />}
          {children}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  surface: {
    minWidth: TOUCH_TARGETS.medium,
    minHeight: TOUCH_TARGETS.medium,
    borderWidth: BORDER_WIDTHS.outline,
  },
  raised: { marginRight: SHADOW_OFFSET },
  pressed: { transform: [{ translateX: SHADOW_OFFSET }, { translateY: SHADOW_OFFSET }] },
  tint: { position: 'absolute', inset: 0, borderRadius: RADII.badge, pointerEvents: 'none' },
});
