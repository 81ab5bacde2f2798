import { deletePhoto } from '@/lib/photos/editPhotos';
import { listPhotos } from '@/lib/photos/photoRows';
import { TEAMMATE } from '@/tests/support/fakeServer/records';
import {
  attachPhoto,
  CHECKLIST_ID,
  getAnswer,
  listOutboxItems,
  readSyncStatus,
  saveValue,
  syncUntilIdle,
} from '@/tests/support/session/sessionActions';
import { createSyncedSession } from '@/tests/support/session/testSession';

import { listAttentionGroups } from './listAttentionGroups';
import { copyToNewAnswers, dismissItems, retryItems } from './resolveRejections';

const REJECTION = { code: 'newer_answer', reason: 'Newer answer by another team member' };
const CAPTURED_AT = '2027-01-09T09:00:00.000Z';

async function rejectPendingItems(server, session) {
  server.rejectItem = () => REJECTION;
  await syncUntilIdle(session);
  server.rejectItem = null;
  const items = await listOutboxItems(session);
  return { checklistId: CHECKLIST_ID, itemIds: items.map(({ id }) => id) };
}

/** The user's No was rejected in favour of the teammate's Yes. */
async function createConflict() {
  const { server, device, session } = await createSyncedSession();
  device.setTime(CAPTURED_AT);
  await saveValue(session, 'doors', 'no');
  device.setTime(null);
  server.addAnswer({ questionId: 'doors', content: 'yes', revisionId: 'server-revision' });
  return { server, session, selection: await rejectPendingItems(server, session) };
}

test("a rejection lists the local value beside the server's", async () => {
  const { session } = await createConflict();

  const [group] = await listAttentionGroups(session.database);

  expect(group.items).toMatchObject([
    { content: 'no', serverRevision: { content: 'yes', authorId: TEAMMATE.id } },
  ]);
});

test('the question keeps the rejected value and shows the reason', async () => {
  const { session } = await createConflict();

  expect(await getAnswer(session, 'doors')).toMatchObject({
    value: 'no',
    syncState: 'rejected',
    rejectReason: REJECTION.reason,
  });
});

test("a recorded checklist shows the server's value while the rejection stays listed", async () => {
  const { server, session } = await createConflict();

  server.recordSubmit();
  await session.sync.syncNow();

  expect((await getAnswer(session, 'doors')).value).toBe('yes');
  expect(await readSyncStatus(session)).toEqual({ kind: 'needs_attention', count: 1 });
});

test("dismissing restores the server's value", async () => {
  const { session, selection } = await createConflict();

  await dismissItems(session, selection);

  expect(await getAnswer(session, 'doors')).toMatchObject({ value: 'yes', syncState: 'synced' });
});

test("a copy to a new answer is based on the server's revision", async () => {
  const { session, selection } = await createConflict();

  await copyToNewAnswers(session, selection);

  expect(await listOutboxItems(session)).toMatchObject([
    { state: 'pending', payload: { content: 'no', baseRevisionId: 'server-revision' } },
  ]);
});

test('a retry has a new id and the original capture time', async () => {
  const { session, selection } = await createConflict();

  await retryItems(session, selection);

  const [item] = await listOutboxItems(session);
  expect(selection.itemIds).not.toContain(item.id);
  expect(item).toMatchObject({ state: 'pending', payload: { capturedAt: CAPTURED_AT } });
});

test('a new edit replaces the rejected item', async () => {
  const { session } = await createConflict();

  await saveValue(session, 'doors', 'na');

  expect(await readSyncStatus(session)).toEqual({ kind: 'pending', count: 1 });
});

test('dismissing a rejected photo deletes its file', async () => {
  const { server, device, session } = await createSyncedSession();
  const photo = await attachPhoto(session, 'doors');
  const selection = await rejectPendingItems(server, session);

  await dismissItems(session, selection);

  await expect(device.fileStore.getFileInfo(photo.localUri)).rejects.toMatchObject({
    code: 'ENOENT',
  });
});

test('a photo whose deletion was rejected shows again with the reason', async () => {
  const { server, session } = await createSyncedSession();
  const photo = await attachPhoto(session, 'doors');
  await syncUntilIdle(session);
  await deletePhoto(session, photo);

  await rejectPendingItems(server, session);

  expect(await listPhotos(session.database, CHECKLIST_ID)).toMatchObject([
    { id: photo.id, rejectReason: REJECTION.reason },
  ]);
});
