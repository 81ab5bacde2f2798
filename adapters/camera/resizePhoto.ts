import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { MAX_PHOTO_EDGE_PIXELS, PHOTO_JPEG_QUALITY } from '@/constants/limits';

/**
 * Writes a JPEG within the photo limits to the cache directory and returns its URI. The decoder
 * applies the EXIF orientation, keeps the aspect ratio and never enlarges an image.
 */
export async function resizePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_PHOTO_EDGE_PIXELS,
    maxHeight: MAX_PHOTO_EDGE_PIXELS,
  });
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
    return result.uri;
  } finally {
    // Both hold a native bitmap, which would otherwise stay until a garbage collection.
    image?.release();
    context.release();
  }
}
