import { expect } from 'vitest';

import { getAnswers } from '@/lib/answers/answerRows';
import { getChecklist } from '@/lib/checklists/getChecklist';
import { listPhotos } from '@/lib/photos/photoRows';
import { loadChecklistIndex } from '@/lib/projects/checklistIndex';
import { listProjects } from '@/lib/projects/listProjects';

import { completeAndSubmit, saveValue, syncUntilIdle } from '../support/session/sessionActions';
import { attachJpeg } from '../support/stack/photos';
import { waitFor } from '../support/stack/polling';
import { addMember, createProject } from '../support/stack/projects';
import { test } from '../support/stack/stackTest';
import { listRequests, syncInOrder } from '../support/stack/syncActions';

async function countBlockedQueries(serverDatabase) {
  const { rowCount } = await serverDatabase.query(
    `SELECT FROM pg_locks WHERE NOT granted AND pid IN (
       SELECT pid FROM pg_locks JOIN pg_database ON oid = database WHERE datname = current_database())`,
  );
  return rowCount;
}

test('a synced project opens offline after a restart', async ({ checklistId, session }) => {
  const { device, database } = await session.device.killAndRelaunch();
  device.setOnline(false);

  expect(await listProjects(database)).toMatchObject([{ name: 'Harbor Clinic', openCount: 2 }]);
  expect(await getChecklist(database, checklistId)).toMatchObject({
    equipmentTag: 'AHU-1',
    title: 'Pre-start checks',
    requiredCount: 4,
  });
});

test('a first sync that is killed after three of five pages pulls only the other two', async ({
  stack,
  proxy,
  createDevice,
}) => {
  // With their equipment, 4,500 checklists fill five pages of 2,000 rows.
  const project = await createProject(stack, { checklistCount: 4500, memberCount: 1 });
  const session = await createDevice().signIn(project.members[0].email);
  session.device.interceptRequest = async (_path, sendRequest) => {
    if (listRequests(proxy, '/sync').length === 3) throw new TypeError('Network request failed');
    return sendRequest();
  };
  await syncUntilIdle(session);
  const relaunchedSession = await session.device.killAndRelaunch();
  proxy.clearRequests();

  await syncUntilIdle(relaunchedSession);

  expect(listRequests(proxy, '/sync')).toHaveLength(2);
  const { entriesByKind } = await loadChecklistIndex(relaunchedSession.database, project.id);
  expect(entriesByKind.checklist).toHaveLength(4500);
});

test('a pull during a slow write and a later write does not skip either', async ({
  stack,
  serverDatabase,
  project,
  checklistId,
  session,
  teammate,
  createSyncedSession,
}) => {
  const readerSession = await createSyncedSession(await addMember(stack, project.id));
  await saveValue(session, 'doors', 'yes', checklistId);
  await syncUntilIdle(session);
  await saveValue(session, 'doors', 'no', checklistId);
  await saveValue(teammate, 'filters', 'na', checklistId);
  // The row lock stops the first write after it has taken its change number.
  await serverDatabase.query('BEGIN');
  await serverDatabase.query('SELECT FROM answers WHERE checklist_id = $1 FOR UPDATE', [
    checklistId,
  ]);
  const slowWrite = syncUntilIdle(session);
  await waitFor(async () => expect(await countBlockedQueries(serverDatabase)).toBe(1));
  const laterWrite = syncUntilIdle(teammate);
  await waitFor(async () => expect(await countBlockedQueries(serverDatabase)).toBe(2));
  await syncUntilIdle(readerSession);

  await serverDatabase.query('COMMIT');
  await Promise.all([slowWrite, laterWrite]);
  await syncUntilIdle(readerSession);

  expect(await getAnswers(readerSession.database, checklistId)).toMatchObject({
    doors: { value: 'no' },
    filters: { value: 'na' },
  });
});

test("a newly shared project arrives whole, although it last changed before the user's last sync", async ({
  stack,
  session,
  createSyncedSession,
}) => {
  const olderProject = await createProject(stack, { memberCount: 1 });
  const [checklistId] = olderProject.checklistIds;
  const authorSession = await createSyncedSession(olderProject.members[0]);
  const photo = await attachJpeg(authorSession, 'doors', checklistId);
  await completeAndSubmit(authorSession, checklistId);
  await syncInOrder(authorSession, session);

  await addMember(stack, olderProject.id, session.user);
  await syncUntilIdle(session);

  expect(await getChecklist(session.database, checklistId)).toEqual(
    await getChecklist(authorSession.database, checklistId),
  );
  expect(await getAnswers(session.database, checklistId)).toEqual(
    await getAnswers(authorSession.database, checklistId),
  );
  expect(await listPhotos(session.database, checklistId)).toMatchObject([{ id: photo.id }]);
});
