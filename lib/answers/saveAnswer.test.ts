import { ChecklistLockedError } from '@/lib/checklists/checklistLock';
import { pullChanges } from '@/lib/sync/pullChanges';
import { TEAMMATE, USER } from '@/tests/support/fakeServer/records';
import {
  CHECKLIST_ID,
  completeAndSubmit,
  getAnswer,
  listOutboxItems,
  readSyncStatus,
  saveNote,
  saveValue,
} from '@/tests/support/session/sessionActions';
import { createSyncedSession, openSessionManager } from '@/tests/support/session/testSession';

import { getAnswers } from './answerRows';
import { replaceChoices, saveTextDraft } from './saveAnswer';

const NOTE_DRAFT = {
  checklistId: CHECKLIST_ID,
  questionId: 'doors',
  field: 'note',
  content: 'Torn',
};

async function attemptOfflineSync({ device, session }) {
  device.setOnline(false);
  await session.sync.syncNow();
}

test('stores the value with its author and capture time', async () => {
  const { device, session } = await createSyncedSession();
  device.setTime('2027-01-09T09:00:00.000Z');

  await saveValue(session, 'doors', 'yes');

  expect(await getAnswer(session, 'doors')).toMatchObject({
    value: 'yes',
    answeredBy: USER.id,
    capturedAt: '2027-01-09T09:00:00.000Z',
    syncState: 'pending',
  });
});

test('the answer and its outbox item survive a restart', async () => {
  const { device, session, sessionManager } = await createSyncedSession();
  await saveValue(session, 'doors', 'yes');
  await sessionManager.close();

  const restoredSession = await openSessionManager(device).getSession();

  expect(await getAnswer(restoredSession, 'doors')).toMatchObject({ value: 'yes' });
  expect(await listOutboxItems(restoredSession)).toMatchObject([{ payload: { content: 'yes' } }]);
});

test('runs every statement inside one transaction', async () => {
  const { device, session } = await createSyncedSession();
  const statements = [];
  device.beforeStatement = (sql) => statements.push(sql);

  await saveValue(session, 'doors', 'yes');

  expect(statements.lastIndexOf('BEGIN IMMEDIATE')).toBe(0);
  expect(statements.indexOf('COMMIT')).toBe(statements.length - 1);
});

test('a failed commit leaves neither the answer nor its item', async () => {
  const { device, session } = await createSyncedSession();
  device.beforeStatement = (sql) => {
    if (sql === 'COMMIT') throw new Error('disk I/O error');
  };

  await expect(saveValue(session, 'doors', 'yes')).rejects.toThrow('disk I/O error');

  expect(await getAnswer(session, 'doors')).toBeUndefined();
  expect(await listOutboxItems(session)).toEqual([]);
});

test('saving unchanged text keeps the capture time', async () => {
  const { device, session } = await createSyncedSession();
  device.setTime('2027-01-09T09:00:00.000Z');
  await saveValue(session, 'amps', '12 A');
  device.setTime('2027-01-09T10:00:00.000Z');

  await saveValue(session, 'amps', '12 A ');

  expect((await getAnswer(session, 'amps')).capturedAt).toBe('2027-01-09T09:00:00.000Z');
});

test("a note keeps the value's author", async () => {
  const { server, session } = await createSyncedSession();
  server.addAnswer({ questionId: 'doors', content: 'no' });
  await session.sync.syncNow();

  await saveNote(session, 'doors', 'Gasket is torn');

  expect(await getAnswer(session, 'doors')).toMatchObject({
    answeredBy: TEAMMATE.id,
    noteAuthorId: USER.id,
  });
});

test.each(['012.50', 'null', '{"a": "\\n"}'])(
  'a note leaves the text value %s unchanged',
  async (expected) => {
    const { server, session } = await createSyncedSession();
    server.addAnswer({ questionId: 'amps', content: expected });
    await session.sync.syncNow();

    await saveNote(session, 'amps', 'Measured twice');

    expect((await getAnswer(session, 'amps')).value).toBe(expected);
  },
);

describe('outbox items', () => {
  test('an edit replaces an unsent item and inherits its base', async () => {
    const { server, session } = await createSyncedSession();
    server.addAnswer({ questionId: 'doors', content: 'yes', revisionId: 'seen' });
    await session.sync.syncNow();
    await saveValue(session, 'doors', 'no');
    server.addAnswer({ questionId: 'doors', content: 'yes', revisionId: 'unseen' });
    await pullChanges(session);

    await saveValue(session, 'doors', 'na');

    expect(await listOutboxItems(session)).toMatchObject([
      { payload: { content: 'na', baseRevisionId: 'seen' } },
    ]);
  });

  test('an edit is based on an item that may have been sent', async () => {
    const { device, session } = await createSyncedSession();
    await saveValue(session, 'doors', 'yes');
    await attemptOfflineSync({ device, session });

    await saveValue(session, 'doors', 'no');

    const [firstItem, secondItem] = await listOutboxItems(session);
    expect(secondItem.payload.baseRevisionId).toBe(firstItem.id);
  });

  test('two items for one field count as one change', async () => {
    const { device, session } = await createSyncedSession();
    await saveValue(session, 'doors', 'yes');
    await attemptOfflineSync({ device, session });

    await saveValue(session, 'doors', 'no');

    expect(await readSyncStatus(session)).toEqual({ kind: 'pending', count: 1 });
  });

  test('clearing an unsent first answer leaves nothing to send', async () => {
    const { session } = await createSyncedSession();
    await saveValue(session, 'doors', 'yes');

    await saveValue(session, 'doors', null);

    expect(await listOutboxItems(session)).toEqual([]);
  });

  test('clearing a synced answer queues a null value', async () => {
    const { session } = await createSyncedSession();
    await saveValue(session, 'doors', 'yes');
    await session.sync.syncNow();

    await saveValue(session, 'doors', null);

    expect(await listOutboxItems(session)).toMatchObject([{ payload: { content: null } }]);
  });
});

describe('validation', () => {
  test.each([
    ['half of an emoji', `${'a'.repeat(999)}\uD83D`, 'a'.repeat(999)],
    ['U+0000', 'a\0b 🔧', 'ab 🔧'],
  ])('removes %s from text', async (_, text, expected) => {
    const { session } = await createSyncedSession();

    await saveNote(session, 'doors', text);

    expect((await getAnswer(session, 'doors')).note).toBe(expected);
  });

  test('rejects a note of 1,001 characters', async () => {
    const { session } = await createSyncedSession();

    await expect(saveNote(session, 'doors', 'a'.repeat(1001))).rejects.toThrow(
      'note has 1001 characters; the maximum is 1000',
    );
  });

  test('rejects a text answer of 2,001 characters', async () => {
    const { session } = await createSyncedSession();

    await expect(saveValue(session, 'amps', 'a'.repeat(2001))).rejects.toThrow(
      'value has 2001 characters; the maximum is 2000',
    );
  });

  test('rejects text as the value of a Yes/No question', async () => {
    const { session } = await createSyncedSession();

    await expect(saveValue(session, 'doors', 'maybe')).rejects.toThrow(RangeError);
  });
});

describe('a locked checklist', () => {
  test('rejects an answer after a submit', async () => {
    const { session } = await createSyncedSession();
    await completeAndSubmit(session);

    await expect(saveValue(session, 'doors', 'no')).rejects.toThrow(ChecklistLockedError);
  });

  test('rejects a text draft after a submit', async () => {
    const { session } = await createSyncedSession();
    await completeAndSubmit(session);

    await expect(saveTextDraft(session, NOTE_DRAFT)).rejects.toThrow(ChecklistLockedError);
  });

  test('rejects a text draft after a pull removed the checklist', async () => {
    const { server, session } = await createSyncedSession();
    server.updateRecord('checklists', CHECKLIST_ID, { deleted: true });
    await session.sync.syncNow();

    await expect(saveTextDraft(session, NOTE_DRAFT)).rejects.toThrow(ChecklistLockedError);
  });

  test("queues a text draft that a teammate's submit interrupted", async () => {
    const { server, session } = await createSyncedSession();
    server.recordSubmit();
    await session.sync.syncNow();

    await saveTextDraft(session, NOTE_DRAFT);

    expect(await listOutboxItems(session)).toMatchObject([{ payload: { content: 'Torn' } }]);
  });
});

test('replaceChoices changes only the questions that hold the expected value', async () => {
  const { session } = await createSyncedSession();
  await saveValue(session, 'doors', 'yes');

  await replaceChoices(session, {
    checklistId: CHECKLIST_ID,
    questionIds: ['doors', 'filters'],
    expectedValue: null,
    newValue: 'na',
  });

  expect(await getAnswers(session.database, CHECKLIST_ID)).toMatchObject({
    doors: { value: 'yes' },
    filters: { value: 'na' },
  });
});

test("undoing an unsent clear restores the teammate's answer as theirs", async () => {
  const { server, session } = await createSyncedSession();
  server.addAnswer({ questionId: 'doors', content: 'yes' });
  await session.sync.syncNow();
  await saveValue(session, 'doors', null);

  await replaceChoices(session, {
    checklistId: CHECKLIST_ID,
    questionIds: ['doors'],
    expectedValue: null,
    newValue: 'yes',
  });

  expect(await getAnswer(session, 'doors')).toMatchObject({
    value: 'yes',
    answeredBy: TEAMMATE.id,
  });
});
