import { describe, expect } from 'vitest';

import { deletePhoto } from '@/lib/photos/editPhotos';

import {
  answerRequiredQuestions,
  completeAndSubmit,
  getAnswer,
  listOutboxItems,
  readSyncStatus,
  saveNote,
  saveValue,
  submitCurrentAnswers,
  syncUntilIdle,
} from '../support/session/sessionActions';
import { attachJpeg } from '../support/stack/photos';
import { fetchHistory } from '../support/stack/serverState';
import { test } from '../support/stack/stackTest';
import { runBeforeNextResponse, syncInOrder } from '../support/stack/syncActions';

test.for([
  {
    kind: 'answer_upsert',
    queueItem: (session, checklistId) => saveValue(session, 'doors', 'yes', checklistId),
    expected: { revisions: [{ content: 'yes' }] },
  },
  {
    kind: 'photo_meta',
    queueItem: (session, checklistId) => attachJpeg(session, 'doors', checklistId),
    expected: { photos: [{ deleted: false }] },
  },
  {
    kind: 'photo_delete',
    async queueItem(session, checklistId) {
      const photo = await attachJpeg(session, 'doors', checklistId);
      await syncUntilIdle(session);
      await deletePhoto(session, photo);
    },
    expected: { photos: [{ deleted: true }] },
  },
  {
    kind: 'submit',
    async queueItem(session, checklistId) {
      await answerRequiredQuestions(session, checklistId);
      await syncUntilIdle(session);
      await submitCurrentAnswers(session, checklistId);
    },
    expected: { events: [{ kind: 'submitted' }] },
  },
])(
  'an item of kind $kind whose response is lost is stored once',
  async ({ queueItem, expected }, { stack, proxy, checklistId, session }) => {
    await queueItem(session, checklistId);
    const rule = proxy.addRule({
      pathPrefix: '/outbox',
      fault: { kind: 'drop_response' },
      maxCount: 1,
    });
    await syncUntilIdle(session);

    await syncUntilIdle(session);

    expect(rule.getAppliedCount()).toBe(1);
    expect(await fetchHistory(stack, checklistId)).toMatchObject(expected);
    expect(await readSyncStatus(session)).toEqual({ kind: 'synced' });
  },
);

test('an answer that syncs later keeps its author and capture time', async ({
  stack,
  checklistId,
  session,
}) => {
  const capturedAt = '2026-03-02T09:00:00.000Z';
  session.device.setTime(capturedAt);
  await saveValue(session, 'doors', 'yes', checklistId);

  session.device.setTime(null);
  await syncUntilIdle(session);

  const { revisions } = await fetchHistory(stack, checklistId);
  expect(revisions).toMatchObject([{ authorId: session.user.id, capturedAt }]);
});

test.for([
  { name: 'half of an emoji', text: `${'a'.repeat(999)}\uD83D`, expected: 'a'.repeat(999) },
  {
    name: '999 letters and an emoji',
    text: `${'a'.repeat(999)}🔧`,
    expected: `${'a'.repeat(999)}🔧`,
  },
  { name: 'U+0000', text: 'a\0b', expected: 'ab' },
])(
  'the server accepts a note that was typed with $name',
  async ({ text, expected }, { stack, checklistId, session }) => {
    await saveNote(session, 'doors', text, checklistId);

    await syncUntilIdle(session);

    expect((await fetchHistory(stack, checklistId)).revisions).toMatchObject([
      { content: expected },
    ]);
  },
);

test('an accepted N/A replaces the No that was rejected while it was tapped', async ({
  checklistId,
  session,
  teammate,
}) => {
  session.device.setTime('2026-03-02T09:00:00.000Z');
  await saveValue(session, 'doors', 'no', checklistId);
  await saveValue(teammate, 'doors', 'yes', checklistId);
  await syncUntilIdle(teammate);
  session.device.setTime(null);
  runBeforeNextResponse(session, '/outbox', () => saveValue(session, 'doors', 'na', checklistId));

  await syncUntilIdle(session);

  expect(await getAnswer(session, 'doors', checklistId)).toMatchObject({ value: 'na' });
  expect(await readSyncStatus(session)).toEqual({ kind: 'synced' });
});

test('the response for Yes leaves a No that was tapped meanwhile pending', async ({
  checklistId,
  session,
}) => {
  await saveValue(session, 'doors', 'yes', checklistId);
  runBeforeNextResponse(session, '/outbox', async () => {
    await saveValue(session, 'doors', 'no', checklistId);
    session.device.setOnline(false);
  });

  await syncUntilIdle(session);

  expect(await getAnswer(session, 'doors', checklistId)).toMatchObject({
    value: 'no',
    syncState: 'pending',
    serverContent: { value: 'yes' },
  });
});

test('an answer that is saved during the pull is sent without a further action', async ({
  stack,
  checklistId,
  session,
}) => {
  runBeforeNextResponse(session, '/sync', () => saveValue(session, 'doors', 'yes', checklistId));

  session.sync.start();
  await session.sync.waitUntilIdle();

  expect((await fetchHistory(stack, checklistId)).revisions).toMatchObject([{ content: 'yes' }]);
});

describe('an item on which the server always fails', () => {
  test.beforeEach(async ({ serverDatabase, checklistId, session }) => {
    await saveValue(session, 'amps', 'unstorable', checklistId);
    await serverDatabase.query(
      "ALTER TABLE answers ADD CONSTRAINT injected_fault CHECK (value != 'unstorable') NOT VALID",
    );
  });

  test.afterEach(({ serverDatabase }) =>
    serverDatabase.query('ALTER TABLE answers DROP CONSTRAINT injected_fault'),
  );

  test('stays pending', async ({ session }) => {
    await syncUntilIdle(session);

    const [item] = await listOutboxItems(session);
    expect(item.state).toBe('pending');
  });

  test('produces an error report', async ({ session }) => {
    await syncUntilIdle(session);

    const [item] = await listOutboxItems(session);
    expect(session.device.errorReports[0]).toMatchObject({
      code: 'outbox_item_failed',
      attributes: { itemId: item.id, status: '500' },
    });
  });

  test('does not block another checklist', async ({ stack, otherChecklistId, session }) => {
    await completeAndSubmit(session, otherChecklistId);

    await syncUntilIdle(session);

    expect((await fetchHistory(stack, otherChecklistId)).checklist.status).toBe(
      'submitted_recorded',
    );
  });

  test('does not block the pull', async ({ checklistId, session, teammate }) => {
    await saveValue(teammate, 'doors', 'no', checklistId);

    await syncInOrder(teammate, session);

    expect(await getAnswer(session, 'doors', checklistId)).toMatchObject({ value: 'no' });
  });
});
