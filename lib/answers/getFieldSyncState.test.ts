import { getAnswer, saveNote, saveValue } from '@/tests/support/session/sessionActions';
import { createSyncedSession } from '@/tests/support/session/testSession';

import { getFieldSyncState } from './getFieldSyncState';

test('a pending note on a synced value leaves the value synced', async () => {
  const { session } = await createSyncedSession();
  await saveValue(session, 'doors', 'no');
  await session.sync.syncNow();

  await saveNote(session, 'doors', 'Gasket is torn');

  expect(getFieldSyncState(await getAnswer(session, 'doors'), 'value')).toBe('synced');
});

test.each([
  ['value', 'rejected'],
  ['note', 'pending'],
])('with a new note on a rejected value, the %s is %s', async (field, expected) => {
  const { server, session } = await createSyncedSession();
  server.rejectItem = () => ({ code: 'newer_answer', reason: 'Newer answer' });
  await saveValue(session, 'doors', 'no');
  await session.sync.syncNow();

  await saveNote(session, 'doors', 'Gasket is torn');

  expect(getFieldSyncState(await getAnswer(session, 'doors'), field)).toBe(expected);
});
