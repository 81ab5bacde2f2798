import { chunk } from 'es-toolkit';

import { TimeoutError } from '@/lib/api/errors';
import type { ReferenceImageRecord } from '@/lib/api/types';
import { downloadVerifiedFile } from '@/lib/photos/downloadMedia';
import type { UserContext } from '@/lib/session/UserContext';

import { reportSyncError } from './SyncState';

type MissingImage = Omit<ReferenceImageRecord, 'sizeBytes'>;
type DownloadResult = 'done' | 'failed' | 'timeout';

const MAX_CONCURRENT_DOWNLOADS = 4;
const FILE_EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png' };

/** Downloads the images that are not on the device. Returns false if some are still missing. */
export async function downloadReferenceImages(context: UserContext): Promise<boolean> {
  // The order is random, so that an image that always times out does not block the same others.
  const images = await context.database.query<MissingImage>(
    `SELECT id, remotePath, sha256, mediaType FROM reference_images
     WHERE downloadState != 'done' ORDER BY random()`,
  );
  const results: DownloadResult[] = [];
  for (const batch of chunk(images, MAX_CONCURRENT_DOWNLOADS)) {
    results.push(...(await Promise.all(batch.map((image) => downloadImage(context, image)))));
    // One timeout per image would delay the next push.
    if (results.includes('timeout')) break;
  }
  return results.every((result) => result === 'done');
}

async function downloadImage(context: UserContext, image: MissingImage): Promise<DownloadResult> {
  const { database, device, events, mediaDirectory } = context;
  const path = `${mediaDirectory}/reference-images/${image.id}.${FILE_EXTENSIONS[image.mediaType]}`;
  let result: DownloadResult = 'done';
  try {
    await downloadVerifiedFile(context, image, path);
  } catch (error) {
    reportSyncError(device.crashReporter, 'image_download_failed', error, { imageId: image.id });
    result = error instanceof TimeoutError ? 'timeout' : 'failed';
  }
  await database.query(
    'UPDATE reference_images SET downloadState = ?, localUri = ? WHERE id = ?',
    result === 'done' ? ['done', path, image.id] : ['failed', null, image.id],
  );
  events.emit('dataChanged', { checklistIds: [] });
  return result;
}
