import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { BRAND_COLORS } from '@/constants/theme';

import { getFittedSize, type Size } from './geometry';
import { PageMessage } from './PageMessage';
import { useZoomGesture } from './useZoomGesture';

interface ZoomableImageProps {
  uri: string;
  /** The name that screen readers speak. */
  label: string;
  viewport: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function ZoomableImage({
  uri,
  label,
  viewport,
  isZoomed,
  onZoomChange,
}: ZoomableImageProps): ReactElement {
  const [imageSize, setImageSize] = useState<Size | null>(null);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const content = imageSize ? getFittedSize(imageSize, viewport) : viewport;
  const { gesture, animatedStyle } = useZoomGesture({ viewport, content }, isZoomed, onZoomChange);

  if (isUnreadable) {
    return (
      <PageMessage
        icon="image-broken-variant"
        title="This image can’t be shown"
        message="Its file on this phone is missing or damaged."
      />
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View
          accessible
          role="img"
          aria-label={label}
          style={[styles.content, animatedStyle]}
        >
          {imageSize && <View style={[styles.background, content]} />}
          <Image
            accessibilityLabel=""
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            onLoad={({ source }) => setImageSize(source)}
            onError={() => setIsUnreadable(true)}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Keeps the black lines of a transparent PNG visible on the dark screen.
  background: { backgroundColor: BRAND_COLORS.white, transform: [{ scale: 0.995 }] },
  // expo-image decodes at the layout size. Twice the viewport keeps detail for zooming, and still
  // bounds the memory of a 50-megapixel reference image.
  image: {
    position: 'absolute',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
    pointerEvents: 'none',
  },
});
