import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { SPACING } from '@/constants/theme';

const PAGE_GAP = SPACING.lg;

interface PagerPageProps {
  index: number;
  /** The index of the centred page, which is fractional during a swipe. */
  position: SharedValue<number>;
  width: number;
  isCurrent: boolean;
  children: ReactNode;
}

export function PagerPage({
  index,
  position,
  width,
  isCurrent,
  children,
}: PagerPageProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * (width + PAGE_GAP) }],
  }));

  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
