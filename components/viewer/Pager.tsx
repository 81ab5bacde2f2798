import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '@/constants/theme';

import { getSwipeTargetIndex, type Size } from './geometry';
import { PagerPage } from './PagerPage';

const SWIPE_ACTIVATION_DISTANCE = 16;
/** The fraction of a drag that moves the first or last page outward. */
const OVERSCROLL_RATIO = 0.25;

interface PagerProps<Page> {
  pages: readonly Page[];
  index: number;
  isSwipeEnabled: boolean;
  onIndexChange: (index: number) => void;
  /** Called for the current page and its two neighbours only, which bounds image memory. */
  renderPage: (page: Page, viewport: Size) => ReactNode;
}

export function Pager<Page extends { id: string }>({
  pages,
  index,
  isSwipeEnabled,
  onIndexChange,
  renderPage,
}: PagerProps<Page>): ReactElement {
  const { width, height } = useWindowDimensions();
  const [viewport, setViewport] = useState<Size>({ width, height });
  const position = useSharedValue(index);
  const pageCount = pages.length;
  const pageWidth = viewport.width;

  useEffect(() => {
    position.set(withTiming(index, { duration: MOTION_DURATION_MS }));
  }, [index, position]);

  const swipe = usePanGesture({
    testID: 'pager-swipe',
    enabled: isSwipeEnabled,
    maxPointers: 1,
    activeOffsetX: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      const isOverscroll = translationX > 0 ? index === 0 : index === pageCount - 1;
      position.set(index - (translationX / pageWidth) * (isOverscroll ? OVERSCROLL_RATIO : 1));
    },
    onDeactivate: (event) => {
      const targetIndex = event.canceled
        ? index
        : getSwipeTargetIndex(event, { index, pageCount, pageWidth });
      position.set(withTiming(targetIndex, { duration: MOTION_DURATION_MS }));
      scheduleOnRN(onIndexChange, targetIndex);
    },
  });

  return (
    <GestureDetector gesture={swipe}>
      <View onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)} style={styles.viewport}>
        {pages.map(
          (page, pageIndex) =>
            Math.abs(pageIndex - index) <= 1 && (
              <PagerPage
                key={page.id}
                index={pageIndex}
                position={position}
                width={pageWidth}
                isCurrent={pageIndex === index}
              >
                {renderPage(page, viewport)}
              </PagerPage>
            ),
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
