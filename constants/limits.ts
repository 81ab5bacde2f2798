/** Text limits count Unicode code points, as the server does. */
export const MAX_NOTE_LENGTH = 1000;
export const MAX_TEXT_ANSWER_LENGTH = 2000;
export const TEXT_SAVE_DELAY_MS = 500;

export const MAX_PHOTOS_PER_QUESTION = 10;
export const MAX_PHOTO_EDGE_PIXELS = 2048;
export const PHOTO_JPEG_QUALITY = 0.8;
export const FAILED_PHOTO_ATTEMPT_COUNT = 5;
export const LOW_STORAGE_BYTES = 200_000_000;

export const SIGN_IN_CODE_LENGTH = 8;

/** A second press within this interval counts as part of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 350;
