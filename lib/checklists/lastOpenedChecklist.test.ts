import { CHECKLIST_ID, completeAndSubmit } from '@/tests/support/session/sessionActions';
import { createSyncedSession } from '@/tests/support/session/testSession';

import { getLastOpenedChecklist, recordChecklistOpened } from './lastOpenedChecklist';

test('returns the checklist that was opened last', async () => {
  const { session } = await createSyncedSession();

  await recordChecklistOpened(session.database, 'checklist-1');
  await recordChecklistOpened(session.database, 'checklist-2');

  expect((await getLastOpenedChecklist(session.database)).id).toBe('checklist-2');
});

test('skips a submitted checklist', async () => {
  const { session } = await createSyncedSession();
  await recordChecklistOpened(session.database, CHECKLIST_ID);

  await completeAndSubmit(session);

  expect(await getLastOpenedChecklist(session.database)).toBeNull();
});
