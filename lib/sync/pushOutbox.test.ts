import { listPendingChanges } from '@/lib/outbox/listPendingChanges';
import { TEAMMATE } from '@/tests/support/fakeServer/records';
import {
  answerRequiredQuestions,
  CHECKLIST_ID,
  completeAndSubmit,
  getAnswer,
  readSyncStatus,
  saveValue,
} from '@/tests/support/session/sessionActions';
import { createSyncedSession } from '@/tests/support/session/testSession';

import { pushOutbox } from './pushOutbox';

const SERVER_ERROR = { status: 500, body: { code: 'internal_error', reason: 'internal error' } };

/** Runs `edit` while the next request is in flight. */
function editDuringNextRequest(server, edit) {
  server.interceptRequest = async () => {
    server.interceptRequest = null;
    await edit();
  };
}

function acceptWithoutRecord(server) {
  server.interceptRequest = ({ body }) => ({
    status: 200,
    body: { itemId: body.id, record: null },
  });
}

function failOnQuestion(server, questionId) {
  server.interceptRequest = ({ body }) =>
    JSON.stringify(body)?.includes(`"${questionId}"`) && SERVER_ERROR;
}

test('a submit is sent after the batch that holds its answers', async () => {
  const { server, session } = await createSyncedSession();
  await completeAndSubmit(session);

  await pushOutbox(session);

  expect(server.requests).toMatchObject([
    { path: '/outbox/batch' },
    { path: '/outbox', body: { kind: 'submit' } },
  ]);
});

test('the response for an earlier value leaves a later edit pending', async () => {
  const { server, device, session } = await createSyncedSession();
  await saveValue(session, 'doors', 'yes');
  editDuringNextRequest(server, async () => {
    await saveValue(session, 'doors', 'no');
    device.setOnline(false);
  });

  await session.sync.syncNow();

  expect(await getAnswer(session, 'doors')).toMatchObject({ value: 'no', syncState: 'pending' });
});

test('a rejection of a value that the user has since replaced needs no attention', async () => {
  const { server, session } = await createSyncedSession();
  server.rejectItem = ({ payload }) =>
    payload.content === 'no' && { code: 'newer_answer', reason: 'Newer answer' };
  await saveValue(session, 'doors', 'no');
  editDuringNextRequest(server, () => saveValue(session, 'doors', 'na'));

  await session.sync.syncNow();

  expect((await getAnswer(session, 'doors')).value).toBe('na');
  expect(await readSyncStatus(session)).toEqual({ kind: 'synced' });
});

test('the last of two records for one answer in a batch is stored', async () => {
  const { server, device, session } = await createSyncedSession();
  await saveValue(session, 'doors', 'yes');
  device.setOnline(false);
  await session.sync.syncNow();
  await saveValue(session, 'doors', 'no');
  device.setOnline(true);
  const replacedRevision = {
    value: 'na',
    answeredBy: TEAMMATE.id,
    capturedAt: '2027-01-09T09:00:00.000Z',
  };
  const records = [
    server.addAnswer({ questionId: 'doors', content: 'yes', replacedRevision }),
    server.addAnswer({ questionId: 'doors', content: 'no' }),
  ];
  server.interceptRequest = ({ body }) => ({
    status: 200,
    body: {
      results: body.items.map(({ id }, index) => ({
        status: 200,
        itemId: id,
        record: records[index],
      })),
    },
  });

  await pushOutbox(session);

  expect(await getAnswer(session, 'doors')).toMatchObject({ value: 'no', replacedRevision: null });
});

test("a response that names another item's id leaves the item pending", async () => {
  const { server, session } = await createSyncedSession();
  server.interceptRequest = () => ({ status: 200, body: { itemId: 'other', record: null } });
  await saveValue(session, 'doors', 'yes');

  await session.sync.syncNow();

  expect(await readSyncStatus(session)).toEqual({ kind: 'pending', count: 1 });
});

test('an item that returns 500 blocks only the later items of its checklist', async () => {
  const { server, session } = await createSyncedSession();
  failOnQuestion(server, 'filters');
  await saveValue(session, 'doors', 'yes');
  await saveValue(session, 'filters', 'yes');
  await saveValue(session, 'guard', 'yes');
  await saveValue(session, 'guard', 'yes', 'checklist-2');

  await session.sync.syncNow();

  expect(await listPendingChanges(session.database)).toMatchObject([
    { checklistId: CHECKLIST_ID, answerCount: 2, hasServerError: true },
  ]);
});

test('a batch that a proxy finds too large is sent one item at a time', async () => {
  const { server, session } = await createSyncedSession();
  server.interceptRequest = ({ path }) => path === '/outbox/batch' && { status: 413, body: '' };
  await answerRequiredQuestions(session);

  await session.sync.syncNow();

  expect(await readSyncStatus(session)).toEqual({ kind: 'synced' });
});

test('an answer that is accepted without a record stays on the checklist', async () => {
  const { server, session } = await createSyncedSession();
  acceptWithoutRecord(server);
  await saveValue(session, 'doors', 'no');

  await pushOutbox(session);

  expect(await getAnswer(session, 'doors')).toMatchObject({ value: 'no', syncState: 'synced' });
});

test('an accepted clear of an answer that the server never held leaves no row', async () => {
  const { server, session } = await createSyncedSession();
  server.rejectItem = () => ({ code: 'already_submitted', reason: 'Already submitted' });
  await saveValue(session, 'doors', 'no');
  editDuringNextRequest(server, async () => {
    await saveValue(session, 'doors', null);
    acceptWithoutRecord(server);
  });

  await pushOutbox(session);

  expect(await getAnswer(session, 'doors')).toBeUndefined();
});
