import { getChecklist } from '@/lib/checklists/getChecklist';
import { dismissItems } from '@/lib/outbox/resolveRejections';
import { buildChecklist } from '@/tests/support/fakeServer/records';
import {
  CHECKLIST_ID,
  getAnswer,
  listOutboxItems,
  saveValue,
} from '@/tests/support/session/sessionActions';
import { createSyncedSession } from '@/tests/support/session/testSession';

import { listNotices } from './notices';

const REMOVALS = [
  {
    name: 'an unshared project',
    removeOnServer: (server) => server.updateRecord('projects', 'project-1', { memberIds: [] }),
    expectedNotice: { kind: 'project_removed', name: 'Harbor Clinic' },
  },
  {
    name: 'a deleted checklist',
    removeOnServer: (server) => server.updateRecord('checklists', CHECKLIST_ID, { deleted: true }),
    expectedNotice: { kind: 'checklist_deleted', name: 'AHU-1 Pre-start checks' },
  },
];

describe.each(REMOVALS)('$name', ({ removeOnServer, expectedNotice }) => {
  test('is removed with a notice', async () => {
    const { server, session } = await createSyncedSession();

    removeOnServer(server);
    await session.sync.syncNow();

    expect(await getChecklist(session.database, CHECKLIST_ID)).toBeNull();
    expect(await listNotices(session.database)).toMatchObject([expectedNotice]);
  });

  test('stays until its rejected change is dismissed', async () => {
    const { server, session } = await createSyncedSession();
    await saveValue(session, 'doors', 'no');
    removeOnServer(server);
    server.rejectItem = () => ({ code: 'access_removed', reason: 'No access' });
    await session.sync.syncNow();
    expect((await getAnswer(session, 'doors')).value).toBe('no');

    const [item] = await listOutboxItems(session);
    await dismissItems(session, { checklistId: CHECKLIST_ID, itemIds: [item.id] });

    expect(await getChecklist(session.database, CHECKLIST_ID)).toBeNull();
  });
});

test('a checklist that was deleted before it was pulled gives no notice', async () => {
  const { server, session } = await createSyncedSession();
  server.addRecords({ checklists: [buildChecklist({ id: 'checklist-3', deleted: true })] });

  await session.sync.syncNow();

  expect(await listNotices(session.database)).toEqual([]);
});
