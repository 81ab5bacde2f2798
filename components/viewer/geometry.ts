// These functions are worklets, because gesture callbacks call them on the UI thread.

export const MIN_SCALE = 1;
export const MAX_SCALE = 5;
/** How long a swipe is assumed to continue at its release velocity. */
const SWIPE_PROJECTION_SECONDS = 0.25;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Scales an image about its centre, then offsets that centre from the viewport's by `x` and `y`. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface ZoomLayout {
  viewport: Size;
  /** The image's displayed size at MIN_SCALE. */
  content: Size;
}

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the largest size with the aspect ratio of `image` that fits in `viewport`. */
export function getFittedSize(image: Size, viewport: Size): Size {
  'worklet';
  const ratio = Math.min(viewport.width / image.width, viewport.height / image.height);
  return { width: image.width * ratio, height: image.height * ratio };
}

/** Returns the offsets at which the image's edges meet the viewport's; 0 where the image fits. */
export function getMaxOffset(scale: number, { viewport, content }: ZoomLayout): Point {
  'worklet';
  return {
    x: Math.max(0, (content.width * scale - viewport.width) / 2),
    y: Math.max(0, (content.height * scale - viewport.height) / 2),
  };
}

export function clampTransform({ scale, x, y }: ZoomTransform, layout: ZoomLayout): ZoomTransform {
  'worklet';
  const maxOffset = getMaxOffset(scale, layout);
  return {
    scale,
    x: clampValue(x, -maxOffset.x, maxOffset.x),
    y: clampValue(y, -maxOffset.y, maxOffset.y),
  };
}

/** Keeps the image point under `focalPoint`, in viewport coordinates, fixed where bounds allow. */
export function scaleTransform(
  transform: ZoomTransform,
  targetScale: number,
  focalPoint: Point,
  layout: ZoomLayout,
): ZoomTransform {
  'worklet';
  const scale = clampValue(targetScale, MIN_SCALE, MAX_SCALE);
  const ratio = scale / transform.scale;
  const focalX = focalPoint.x - layout.viewport.width / 2;
  const focalY = focalPoint.y - layout.viewport.height / 2;
  const x = focalX + (transform.x - focalX) * ratio;
  const y = focalY + (transform.y - focalY) * ratio;
  return clampTransform({ scale, x, y }, layout);
}

/** Returns the index of the page on which a swipe from page `index` settles. */
export function getSwipeTargetIndex(
  { translationX, velocityX }: { translationX: number; velocityX: number },
  { index, pageCount, pageWidth }: { index: number; pageCount: number; pageWidth: number },
): number {
  'worklet';
  const direction = Math.sign(translationX);
  const distance = Math.abs(translationX);
  const projectedDistance = distance + direction * velocityX * SWIPE_PROJECTION_SECONDS;
  const isPageChange = distance > pageWidth / 2 || projectedDistance > pageWidth / 3;
  return isPageChange ? clampValue(index - direction, 0, pageCount - 1) : index;
}
