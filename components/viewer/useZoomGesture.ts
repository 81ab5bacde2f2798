import { useEffect, useEffectEvent } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/limits';
import { MOTION_DURATION_MS, TOUCH_TARGETS } from '@/constants/theme';

import {
  clampTransform,
  getMaxOffset,
  MIN_SCALE,
  type Point,
  scaleTransform,
  type ZoomLayout,
  type ZoomTransform,
} from './geometry';

/** The scale that a double tap or the zoom button selects. */
const PRESET_SCALE = 2.5;
/** A pinch that ends below this scale looks unzoomed, so it resets and enables paging again. */
const MIN_ZOOMED_SCALE = 1.1;
const TIMING = { duration: MOTION_DURATION_MS };

interface ZoomGesture {
  gesture: ComposedGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
}

/** Gestures report their result to `onZoomChange`, and the caller zooms by changing `isZoomed`. */
export function useZoomGesture(
  layout: ZoomLayout,
  isZoomed: boolean,
  onZoomChange: (isZoomed: boolean) => void,
): ZoomGesture {
  const scale = useSharedValue(MIN_SCALE);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  // Differs from `isZoomed` only when the caller, and not a gesture, changed that parameter.
  const isZoomApplied = useSharedValue(false);

  function getTransform(): ZoomTransform {
    'worklet';
    return { scale: scale.get(), x: offsetX.get(), y: offsetY.get() };
  }

  function setTransform(transform: ZoomTransform): void {
    'worklet';
    scale.set(transform.scale);
    offsetX.set(transform.x);
    offsetY.set(transform.y);
  }

  function animateZoom(shouldZoomIn: boolean, focalPoint: Point): void {
    'worklet';
    const targetScale = shouldZoomIn ? PRESET_SCALE : MIN_SCALE;
    const target = scaleTransform(getTransform(), targetScale, focalPoint, layout);
    scale.set(withTiming(target.scale, TIMING));
    offsetX.set(withTiming(target.x, TIMING));
    offsetY.set(withTiming(target.y, TIMING));
  }

  function reportZoom(isZoomedIn: boolean): void {
    'worklet';
    isZoomApplied.set(isZoomedIn);
    scheduleOnRN(onZoomChange, isZoomedIn);
  }

  const applyZoom = useEffectEvent((shouldZoomIn: boolean) => {
    if (shouldZoomIn === isZoomApplied.get()) return;
    isZoomApplied.set(shouldZoomIn);
    animateZoom(shouldZoomIn, { x: layout.viewport.width / 2, y: layout.viewport.height / 2 });
  });
  useEffect(() => applyZoom(isZoomed), [isZoomed]);

  const pinch = usePinchGesture({
    testID: 'image-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const focalPoint = { x: focalX, y: focalY };
      setTransform(scaleTransform(getTransform(), scale.get() * scaleChange, focalPoint, layout));
    },
    onDeactivate: ({ focalX, focalY }) => {
      const isZoomedIn = scale.get() >= MIN_ZOOMED_SCALE;
      if (!isZoomedIn) animateZoom(false, { x: focalX, y: focalY });
      reportZoom(isZoomedIn);
    },
  });

  const pan = usePanGesture({
    testID: 'image-pan',
    // While the image fits, one finger belongs to the pager.
    minPointers: isZoomed ? 1 : 2,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const moved = { scale: scale.get(), x: offsetX.get() + changeX, y: offsetY.get() + changeY };
      setTransform(clampTransform(moved, layout));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      if (scale.get() < MIN_ZOOMED_SCALE) return;
      const { x, y } = getMaxOffset(scale.get(), layout);
      offsetX.set(withDecay({ velocity: velocityX, clamp: [-x, x] }));
      offsetY.set(withDecay({ velocity: velocityY, clamp: [-y, y] }));
    },
  });

  const doubleTap = useTapGesture({
    testID: 'image-double-tap',
    numberOfTaps: 2,
    // The library's default of 200 ms is short for a gloved hand.
    maxDelay: DOUBLE_TAP_INTERVAL_MS,
    maxDistance: TOUCH_TARGETS.medium,
    onActivate: ({ x, y }) => {
      animateZoom(!isZoomed, { x, y });
      reportZoom(!isZoomed);
    },
  });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  const gesture = useCompetingGestures(useSimultaneousGestures(pinch, pan), doubleTap);
  return { gesture, animatedStyle };
}
