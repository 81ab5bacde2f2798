import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_FIXED_TEXT_SCALE, SPACING } from '@/constants/theme';

interface PagerControlsProps {
  index: number;
  pageCount: number;
  isZoomable: boolean;
  isZoomed: boolean;
  onIndexChange: (index: number) => void;
}

function getGestureHint({ index, pageCount, isZoomable, isZoomed }: PagerControlsProps): string {
  if (isZoomed) return 'Drag to move.\nDouble tap to zoom out.';
  const direction = index < pageCount - 1 ? 'for the next image' : 'to go back';
  const hints = [isZoomable && 'Pinch to zoom.', pageCount > 1 && `Swipe ${direction}.`];
  return hints.filter(Boolean).join('\n');
}

/** Names the gestures, between buttons that page without them. */
export function PagerControls(props: PagerControlsProps): ReactElement {
  const { index, pageCount, onIndexChange } = props;

  function renderButton(label: string, icon: IconName, targetIndex: number): ReactElement {
    const isDisabled = targetIndex < 0 || targetIndex >= pageCount;
    return (
      <IconButton
        variant="outlined"
        icon={icon}
        label={label}
        disabled={isDisabled}
        onPress={() => onIndexChange(targetIndex)}
        style={isDisabled && styles.disabled}
      />
    );
  }

  return (
    <View style={styles.row}>
      {pageCount > 1 && renderButton('Previous image', 'chevron-left', index - 1)}
      <Text
        variant="secondary"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        style={styles.hint}
      >
        {getGestureHint(props)}
      </Text>
      {pageCount > 1 && renderButton('Next image', 'chevron-right', index + 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height is fixed, so that a new hint does not resize the image above it.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    height: 72,
    paddingHorizontal: SPACING.lg,
  },
  hint: { flex: 1, textAlign: 'center' },
  disabled: { opacity: 0.3 },
});
