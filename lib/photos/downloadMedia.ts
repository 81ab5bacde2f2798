import { NetworkError } from '@/lib/api/errors';
import type { UserContext } from '@/lib/session/UserContext';

import type { Photo } from './photoRows';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** Downloads a file to `path`. It leaves no file unless the content matches `sha256`. */
export async function downloadVerifiedFile(
  { api, device: { fileStore } }: UserContext,
  { remotePath, sha256 }: { remotePath: string; sha256: string },
  path: string,
): Promise<void> {
  const bytes = await api.downloadFile(remotePath);
  try {
    await fileStore.writeFile(path, bytes);
    const { sha256: actualSha256 } = await fileStore.getFileInfo(path);
    if (actualSha256 !== sha256) {
      throw new NetworkError(`${remotePath} has SHA-256 ${actualSha256}; expected ${sha256}`);
    }
  } catch (error) {
    await fileStore.deleteFile(path);
    throw error;
  }
}

/** Downloads and keeps a photo whose file is not on this device. */
export async function downloadPhoto(context: UserContext, photo: Photo): Promise<void> {
  const path = createDownloadPath(context);
  await downloadVerifiedFile(context, { ...photo, remotePath: `/photos/${photo.id}` }, path);
  await attachFile(context, photo, 'localUri', path);
}

export async function downloadThumbnail(context: UserContext, photo: Photo): Promise<void> {
  const bytes = await context.api.downloadFile(`/photos/${photo.id}/thumbnail`);
  // A thumbnail has no known hash. This check keeps a captive portal's page from being stored.
  if (JPEG_SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
    throw new NetworkError(`thumbnail of photo ${photo.id} is not a JPEG`);
  }
  const path = createDownloadPath(context);
  await context.device.fileStore.writeFile(path, bytes);
  await attachFile(context, photo, 'thumbnailUri', path);
}

/** The name is unique, so that it never equals an orphaned file that awaits deletion. */
function createDownloadPath({ mediaDirectory, device }: UserContext): string {
  return `${mediaDirectory}/photos/${device.generateUuid()}.jpg`;
}

async function attachFile(
  { database, device, events }: UserContext,
  photo: Photo,
  column: 'localUri' | 'thumbnailUri',
  path: string,
): Promise<void> {
  const updatedRows = await database.query(
    `UPDATE photos SET ${column} = ? WHERE id = ? AND ${column} IS NULL RETURNING id`,
    [path, photo.id],
  );
  if (updatedRows.length === 0) await device.fileStore.deleteFile(path);
  events.emit('dataChanged', { checklistIds: [photo.checklistId] });
}
