import { join } from 'node:path';

import { range } from 'es-toolkit';

import type { Photo } from '@/lib/photos/photoRows';

import { createJpegBytes } from './jpeg';
import type { StackSession } from './stackDevice';
import { listFiles } from '../device/nodeFileStore';
import { attachPhoto, getPhoto } from '../session/sessionActions';

/** Attaches a photo that the server can decode. */
export async function attachJpeg(
  session: StackSession,
  questionId: string,
  checklistId: string,
  sizeBytes?: number,
): Promise<Photo> {
  return (await attachPhoto(session, questionId, checklistId, createJpegBytes(sizeBytes)))!;
}

export function attachJpegs(
  session: StackSession,
  questionId: string,
  checklistId: string,
  count: number,
): Promise<Photo[]> {
  return Promise.all(range(count).map(() => attachJpeg(session, questionId, checklistId)));
}

/** Returns the SHA-256 hash of the file that the device displays for a photo. */
export async function readPhotoHash(session: StackSession, photoId: string): Promise<string> {
  const photo = await getPhoto(session, photoId);
  return (await session.device.fileStore.getFileInfo(photo!.localUri!)).sha256;
}

export function listMediaFiles(
  { device, mediaDirectory }: StackSession,
  subdirectory: 'photos' | 'reference-images',
): string[] {
  return listFiles(join(device.documentDirectory, mediaDirectory, subdirectory));
}
