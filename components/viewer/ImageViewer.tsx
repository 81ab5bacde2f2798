import { type ReactElement, type ReactNode, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { QuestionTitle } from '@/components/QuestionTitle';
import { ErrorMessage } from '@/components/ui/ErrorMessage';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useBottomInset } from '@/components/ui/useBottomInset';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import type { Question } from '@/lib/checklists/sections';

import type { Size } from './geometry';
import { Pager } from './Pager';
import { PagerControls } from './PagerControls';
import { ZoomableImage } from './ZoomableImage';

interface StoredImage {
  id: string;
  /** A path for FileStore.getUri, or null if the file is not on this device. */
  localUri: string | null;
}

interface ImageViewerProps<Image> {
  title: string;
  question: Question | undefined;
  /** A problem with the current image, shown below the question. */
  error?: string | null;
  images: readonly Image[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
  /** Called for the current image only, if its file is not on this device. */
  renderMissingImage: (image: Image) => ReactNode;
  footer?: ReactNode;
}

/** The screen that pages through and zooms a question's images. */
export function ImageViewer<Image extends StoredImage>({
  title,
  question,
  error,
  images,
  index,
  onIndexChange,
  onClose,
  renderMissingImage,
  footer,
}: ImageViewerProps<Image>): ReactElement {
  const { fileStore } = useServices().adapters;
  const bottomInset = useBottomInset();
  const [zoomedImageId, setZoomedImageId] = useState<string | null>(null);
  const currentImage = images.at(index);
  const isZoomed = currentImage?.id === zoomedImageId;

  function getImageLabel(imageIndex: number): string {
    return `${title} ${imageIndex + 1} of ${images.length}`;
  }

  function selectIndex(nextIndex: number): void {
    setZoomedImageId(null);
    onIndexChange(nextIndex);
    AccessibilityInfo.announceForAccessibility(getImageLabel(nextIndex));
  }

  function renderPage(image: Image, viewport: Size): ReactNode {
    if (image.localUri === null) return image === currentImage && renderMissingImage(image);
    return (
      <ZoomableImage
        uri={fileStore.getUri(image.localUri)}
        label={getImageLabel(images.indexOf(image))}
        viewport={viewport}
        isZoomed={image.id === zoomedImageId}
        onZoomChange={(isZoomedIn) => setZoomedImageId(isZoomedIn ? image.id : null)}
      />
    );
  }

  const headerControls = (
    <>
      {images.length > 1 && (
        <Text variant="monoSmall" color="textSecondary">
          {`${index + 1}/${images.length}`}
        </Text>
      )}
      {currentImage?.localUri && (
        <IconButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={() => setZoomedImageId(isZoomed ? null : currentImage.id)}
          style={styles.zoomButton}
        />
      )}
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          titleVariant="label"
          onClose={onClose}
          trailing={headerControls}
        >
          {question && (
            <QuestionTitle number={question.number} text={question.text} numberOfLines={3} />
          )}
          {typeof error === 'string' && <ErrorMessage message={error} />}
        </ScreenHeader>
      }
      footer={footer}
    >
      {currentImage && (
        <View style={[styles.body, { paddingBottom: footer ? 0 : bottomInset }]}>
          <Pager
            pages={images}
            index={index}
            isSwipeEnabled={images.length > 1 && !isZoomed}
            onIndexChange={selectIndex}
            renderPage={renderPage}
          />
          <PagerControls
            index={index}
            pageCount={images.length}
            isZoomable={currentImage.localUri !== null}
            isZoomed={isZoomed}
            onIndexChange={selectIndex}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  zoomButton: { marginRight: -SPACING.md },
});
