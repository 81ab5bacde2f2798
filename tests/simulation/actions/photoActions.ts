import { hash } from 'node:crypto';

import type { AnswerKey } from '@/lib/answers/answerRows';
import { addPhoto, deletePhoto } from '@/lib/photos/editPhotos';
import { type Photo, selectPhotos } from '@/lib/photos/photoRows';
import { createJpegBytes } from '@/tests/support/stack/jpeg';

import { getAttribution, recordEdit } from './recordEdit';
import { getPhotoChange } from '../changes';
import { selectItem } from '../steps';
import type { ConfirmDialog, SimulatedDevice } from '../system/SimulatedDevice';
import type { SimulatedSystem } from '../system/SimulatedSystem';

export function takePhoto(
  system: SimulatedSystem,
  device: SimulatedDevice,
  key: AnswerKey,
): Promise<void> {
  const bytes = createJpegBytes();
  const sha256 = hash('sha256', bytes);
  return recordEdit(system, device, null, async () => {
    const photoId = await addPhoto(device.session, key, device.host.createTemporaryFile(bytes));
    return { kind: 'photo_meta', ...key, photoId, sha256, ...getAttribution(device) };
  });
}

export function recordPhotoDeletion(
  system: SimulatedSystem,
  device: SimulatedDevice,
  photo: Photo,
  saveDeletion: typeof deletePhoto,
): Promise<void> {
  return recordEdit(system, device, getPhotoChange(photo), async () => {
    await saveDeletion(device.session, photo);
    return { kind: 'photo_delete', checklistId: photo.checklistId, photoId: photo.id };
  });
}

export async function openDeletePhotoDialog(
  system: SimulatedSystem,
  device: SimulatedDevice,
  photoIndex: number,
): Promise<ConfirmDialog | null> {
  const { database, user } = device.session;
  const photos = await selectPhotos(database, 'takenBy = ? AND NOT deleted', [user.id]);
  const photo = selectItem(photos, photoIndex);
  return photo ? () => recordPhotoDeletion(system, device, photo, deletePhoto) : null;
}
