import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { getAnswers } from '@/lib/answers/answerRows';
import { getChecklist } from '@/lib/checklists/getChecklist';
import { getLastOpenedChecklist } from '@/lib/checklists/lastOpenedChecklist';
import { openDatabase } from '@/lib/database/Database';
import { ACCOUNTS_MIGRATIONS, USER_MIGRATIONS } from '@/lib/database/migrations';
import { listAttentionGroups } from '@/lib/outbox/listAttentionGroups';
import { selectOutboxItems } from '@/lib/outbox/outboxItems';
import { listPhotos } from '@/lib/photos/photoRows';
import { getReferenceImages } from '@/lib/photos/referenceImages';
import { loadChecklistIndex } from '@/lib/projects/checklistIndex';
import { listProjects } from '@/lib/projects/listProjects';
import { listNotices } from '@/lib/projects/notices';
import { getUserNames } from '@/lib/projects/userNames';
import { createSessionManager } from '@/lib/session/SessionManager';
import { pullChanges } from '@/lib/sync/pullChanges';

import { createFakeDevice } from '../support/device/fakeDevice';

const FIXTURE_DIRECTORY = join(import.meta.dirname, '../fixtures/device-version-1');
const FIXTURE_BY_FILE_NAME = { 'accounts.db': 'accounts.sql', 'user-user-1.db': 'user.sql' };
const SCHEMA_SQL = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
const NOTE = "Gasket's torn near the échangeur 🔧";

function restoreFixture(fixtureName, path) {
  const database = new DatabaseSync(path);
  database.exec(readFileSync(join(FIXTURE_DIRECTORY, fixtureName), 'utf8'));
  return database;
}

let device;
let sessionManager;
let session;

beforeEach(async () => {
  device = createFakeDevice({ apiUrl: '', fetch });
  device.setOnline(false);
  for (const [fileName, fixtureName] of Object.entries(FIXTURE_BY_FILE_NAME)) {
    restoreFixture(fixtureName, join(device.directory, fileName)).close();
  }
  sessionManager = createSessionManager(device);
  session = await sessionManager.getSession();
});

afterEach(async () => {
  await sessionManager.close();
  device.deleteAllFiles();
});

test.for([
  { fileName: 'accounts.db', migrations: ACCOUNTS_MIGRATIONS },
  { fileName: 'user-user-1.db', migrations: USER_MIGRATIONS },
])('$fileName migrates to the schema of a new database', async ({ fileName, migrations }) => {
  const migratedDatabase = await openDatabase(device.sqlite, fileName, migrations);
  const newDatabase = await openDatabase(device.sqlite, 'new.db', migrations);
  onTestFinished(migratedDatabase.close);
  onTestFinished(newDatabase.close);

  expect(await migratedDatabase.query(SCHEMA_SQL)).toEqual(await newDatabase.query(SCHEMA_SQL));
});

test.for(['checklists', 'photos', 'answers'])(
  '%s keeps every column of every row',
  async (table) => {
    const fixtureDatabase = restoreFixture('user.sql', ':memory:');
    onTestFinished(() => fixtureDatabase.close());
    const sql = `SELECT * FROM ${table} ORDER BY id`;

    expect(await session.database.query(sql)).toMatchObject(fixtureDatabase.prepare(sql).all());
  },
);

test('no photo file is listed for deletion', async () => {
  expect(await session.database.query('SELECT path FROM orphaned_files')).toEqual([]);
});

test('the stored user is signed in', () => {
  expect(session.user).toEqual({
    id: 'user-1',
    email: 'ada@example.com',
    displayName: 'Ada Okafor',
  });
});

test('an inactive user with an unsynced change is listed', async () => {
  expect(await sessionManager.listInactiveAccounts()).toMatchObject([
    { email: 'ben@example.com', unsyncedCount: 1 },
  ]);
});

test("teammates' names are known", async () => {
  expect(await getUserNames(session.database)).toMatchObject({ 'user-2': 'Ben Ruiz' });
});

test('the project is listed', async () => {
  expect(await listProjects(session.database)).toMatchObject([
    { name: 'Harbor Clinic', site: '12 Dock Street', isShared: true },
  ]);
});

test('each checklist keeps its status and progress', async () => {
  const { entriesByKind } = await loadChecklistIndex(session.database, 'project-1');

  expect(entriesByKind.checklist.map((entry) => entry.checklist)).toMatchObject([
    { equipmentTag: 'AHU-1', status: 'open', answeredCount: 4, noCount: 0 },
    { equipmentTag: 'AHU-2', status: 'submitted_pending', answeredCount: 4, noCount: 1 },
    { equipmentTag: 'AHU-3', status: 'submitted_recorded', answeredCount: 4, noCount: 0 },
  ]);
});

test('a recorded checklist opens with its signer and questions', async () => {
  expect(await getChecklist(session.database, 'checklist-3')).toMatchObject({
    submittedBy: 'user-1',
    recordedAtServer: '2027-01-04T09:00:01.000Z',
    sections: [
      {
        title: 'Casing',
        questions: [{ id: 'doors', referenceImageIds: ['image-1'] }, { id: 'filters' }],
      },
      { title: 'Fans', questions: [{ id: 'guard' }, { id: 'amps' }, { id: 'spare' }] },
    ],
  });
});

test('the last opened checklist is remembered', async () => {
  expect(await getLastOpenedChecklist(session.database)).toMatchObject({ id: 'checklist-1' });
});

test('a notice is listed', async () => {
  expect(await listNotices(session.database)).toMatchObject([{ name: 'AHU-4 Pre-start checks' }]);
});

test('a reference image keeps its path', async () => {
  expect(await getReferenceImages(session.database, ['image-1'])).toEqual([
    { id: 'image-1', localUri: 'media/user-1/reference-images/image-1.jpg' },
  ]);
});

test('answers keep their content, capture time and sync state', async () => {
  expect(await getAnswers(session.database, 'checklist-2')).toMatchObject({
    doors: {
      value: 'no',
      note: NOTE,
      capturedAt: '2027-01-04T12:00:00.000Z',
      syncState: 'pending',
    },
    filters: { value: 'yes', capturedAt: '2027-01-04T09:00:00.000Z', syncState: 'synced' },
    guard: { value: 'na' },
    amps: { value: '12.4 A' },
  });
});

test('a queued photo keeps its path', async () => {
  expect(await listPhotos(session.database, 'checklist-2')).toContainEqual(
    expect.objectContaining({ localUri: 'media/user-1/photos/photo-4.jpg', uploadState: 'queued' }),
  );
});

test('the deleted photo-3 stays hidden', async () => {
  expect(await listPhotos(session.database, 'checklist-2')).toMatchObject([{ id: 'photo-4' }]);
});

test('pending items of every kind keep their ids, order and payloads', async () => {
  expect(await selectOutboxItems(session.database, "state = 'pending'")).toMatchObject([
    { id: 'id-31', kind: 'answer_upsert', attempts: 1, payload: { content: 'no' } },
    { id: 'id-33', kind: 'answer_upsert', attempts: 0, payload: { content: NOTE } },
    { id: 'id-34', kind: 'photo_meta', entityId: 'photo-4', payload: { sizeBytes: 2000 } },
    { id: 'id-35', kind: 'photo_delete', entityId: 'photo-3' },
    {
      id: 'id-36',
      kind: 'submit',
      payload: {
        answers: expect.arrayContaining([{ questionId: 'doors', value: 'no', note: NOTE }]),
      },
    },
  ]);
});

test('rejected items of every kind keep their reasons and local content', async () => {
  expect(await listAttentionGroups(session.database)).toMatchObject([
    {
      rejection: { reason: 'Newer answer by another team member' },
      items: [
        { kind: 'answer_upsert', content: 'yes', serverRevision: { content: 'no' } },
        { kind: 'submit', submittedAtLocal: '2027-01-04T10:00:00.000Z' },
      ],
    },
    {
      rejection: { reason: 'This question already has 10 photos' },
      items: [{ kind: 'photo_meta', photo: { localUri: 'media/user-1/photos/photo-2.jpg' } }],
    },
    {
      rejection: { reason: 'This checklist was already submitted' },
      items: [{ kind: 'photo_delete', photo: { id: 'photo-1' } }],
    },
  ]);
});

test('the next pull continues from the stored cursor', async () => {
  const getSyncPage = vi.spyOn(session.api, 'getSyncPage');

  await expect(pullChanges(session)).rejects.toThrow('request failed');

  expect(getSyncPage).toHaveBeenCalledWith('26');
});
