import { getChecklist } from '@/lib/checklists/getChecklist';
import { dismissItems } from '@/lib/outbox/resolveRejections';
import { applySyncPage } from '@/lib/sync/applySyncPage';
import { pullChanges } from '@/lib/sync/pullChanges';
import { buildChecklist } from '@/tests/support/fakeServer/records';
import {
  CHECKLIST_ID,
  getAnswer,
  listOutboxItems,
  saveValue,
} from '@/tests/support/session/sessionActions';
import { createSignedInSession, createSyncedSession } from '@/tests/support/session/testSession';

import { findScannedChecklists } from './findScannedChecklists';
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

test('a project that is unshared before its own row was pulled leaves no checklists', async () => {
  const { server, session } = await createSignedInSession();
  const page = { ...(await session.api.getSyncPage(null)), projects: [], hasMore: true };
  await applySyncPage(session.database, page, new Date());

  server.updateRecord('projects', 'project-1', { memberIds: [] });
  await session.sync.syncNow();

  expect(await findScannedChecklists(session.database, 'AHU-1', 'project-1')).toEqual([]);
});

test('a restored checklist keeps the answers that arrive on a page before its record', async () => {
  const { server, session } = await createSyncedSession();
  await saveValue(session, 'doors', 'no');
  server.updateRecord('checklists', CHECKLIST_ID, { deleted: true });
  await pullChanges(session);
  server.addAnswer({ questionId: 'filters', content: 'yes' });
  server.updateRecord('checklists', CHECKLIST_ID, { deleted: false });
  server.pageSize = 1;

  await session.sync.syncNow();

  expect(await getAnswer(session, 'filters')).toMatchObject({ value: 'yes' });
});
