import { basename } from 'node:path';

import { pullChanges } from '@/lib/sync/pullChanges';
import { listFiles } from '@/tests/support/device/nodeFileStore';
import {
  attachPhoto,
  completeAndSubmit,
  syncUntilIdle,
} from '@/tests/support/session/sessionActions';
import { createSyncedSession } from '@/tests/support/session/testSession';

import { freeUpSpace } from './storageUsage';

function listFileNames(device) {
  return listFiles(device.documentDirectory).map((path) => basename(path));
}

test('freeing space deletes only the photo files of recorded checklists', async () => {
  const { device, session } = await createSyncedSession();
  await attachPhoto(session, 'doors');
  const openChecklistPhoto = await attachPhoto(session, 'doors', 'checklist-2');
  await completeAndSubmit(session);
  await syncUntilIdle(session);

  await freeUpSpace(session);

  expect(listFileNames(device).sort()).toEqual([`${openChecklistPhoto.id}.jpg`, 'image-1.jpg']);
});

test('freeing space keeps an unsent photo of a checklist that a teammate submitted', async () => {
  const { server, device, session } = await createSyncedSession();
  const photo = await attachPhoto(session, 'doors');
  server.recordSubmit();
  await pullChanges(session);

  await freeUpSpace(session);

  expect(listFileNames(device)).toContain(`${photo.id}.jpg`);
});
