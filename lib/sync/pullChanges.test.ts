import { range } from 'es-toolkit';

import { getAnswers } from '@/lib/answers/answerRows';
import { getChecklist } from '@/lib/checklists/getChecklist';
import {
  createFakeServer,
  createFakeServerWithProject,
} from '@/tests/support/fakeServer/fakeServer';
import {
  buildChecklist,
  buildEquipment,
  buildProject,
  buildQuestion,
  buildTemplate,
} from '@/tests/support/fakeServer/records';
import {
  CHECKLIST_ID,
  getAnswer,
  listOutboxItems,
  saveValue,
} from '@/tests/support/session/sessionActions';
import {
  createSignedInSession,
  createSyncedSession,
  openSessionManager,
} from '@/tests/support/session/testSession';

import { getFirstSyncProgress } from './firstSyncProgress';
import { pullChanges } from './pullChanges';

function failFromCursor(server, cursor) {
  server.interceptRequest = ({ query }) =>
    query.get('since') === cursor && { status: 503, body: '' };
}

async function getCheckpointFrameCount({ database }) {
  const [row] = await database.query('PRAGMA wal_autocheckpoint');
  return row.wal_autocheckpoint;
}

test('an interrupted first sync resumes from the last page after a restart', async () => {
  const { server, device, session, sessionManager } = await createSignedInSession();
  server.pageSize = 2;
  failFromCursor(server, '4');
  await session.sync.syncNow();
  await sessionManager.close();
  Object.assign(server, { interceptRequest: null, requests: [] });

  await openSessionManager(device).runBackgroundSync();

  expect(server.requests[0].query.get('since')).toBe('4');
});

test('first sync progress comes from the stored and remaining row counts', async () => {
  const { server, session } = await createSignedInSession();
  server.pageSize = 5;
  failFromCursor(server, '5');

  await session.sync.syncNow();

  expect(await getFirstSyncProgress(session.database)).toMatchObject({
    projects: { doneCount: 1, totalCount: 1, isComplete: true },
    checklists: { doneCount: 1, totalCount: 2, isComplete: false },
    referenceImages: { doneCount: 0, totalCount: 1, isComplete: false },
  });
});

test('checkpoints are less frequent while more pages follow', async () => {
  const { server, session } = await createSignedInSession();
  server.pageSize = 2;
  let frameCountBeforeLastPage;
  server.interceptRequest = async () => {
    frameCountBeforeLastPage = await getCheckpointFrameCount(session);
  };

  await pullChanges(session);

  expect(frameCountBeforeLastPage).toBeGreaterThan(await getCheckpointFrameCount(session));
});

test('an interrupted pull restores the checkpoint interval', async () => {
  const { server, session } = await createSignedInSession();
  const expected = await getCheckpointFrameCount(session);
  server.pageSize = 2;
  failFromCursor(server, '4');

  await session.sync.syncNow();

  expect(await getCheckpointFrameCount(session)).toBe(expected);
});

test('progress is right when every row arrives before its parent', async () => {
  const server = createFakeServer();
  server.pageSize = 1;
  server.addAnswer({ questionId: 'doors', content: 'no' });
  server.addRecords({
    checklists: [buildChecklist()],
    templates: [buildTemplate()],
    equipment: [buildEquipment()],
    projects: [buildProject()],
  });

  const { session } = await createSyncedSession(server);

  expect(await getChecklist(session.database, CHECKLIST_ID)).toMatchObject({
    answeredCount: 1,
    requiredCount: 4,
    noCount: 1,
  });
});

test('20 answers tapped while a failing page is being applied are all stored', async () => {
  const questions = range(20).map((index) => buildQuestion(`question-${index}`));
  const server = createFakeServerWithProject(buildTemplate({}, { Section: questions }));
  const { device, session } = await createSyncedSession(server);
  let saves;
  device.beforeStatement = (sql) => {
    if (!sql.includes('UPDATE pull_state')) return;
    saves = questions.map(({ id }) => saveValue(session, id, 'yes'));
    throw new Error('disk I/O error');
  };

  await session.sync.syncNow();
  await Promise.all(saves);

  expect(Object.keys(await getAnswers(session.database, CHECKLIST_ID))).toHaveLength(20);
  expect(await listOutboxItems(session)).toHaveLength(20);
});

test('a pull updates only the field that has no pending edit', async () => {
  const { server, session } = await createSyncedSession();
  await saveValue(session, 'doors', 'no');
  server.addAnswer({ questionId: 'doors', content: 'yes' });
  server.addAnswer({ questionId: 'doors', field: 'note', content: 'Checked twice' });

  await pullChanges(session);

  expect(await getAnswer(session, 'doors')).toMatchObject({ value: 'no', note: 'Checked twice' });
});

test('pulled text that looks like a number or JSON stays text', async () => {
  const { server, session } = await createSyncedSession();
  server.addAnswer({ questionId: 'amps', content: '012.50' });
  server.addAnswer({ questionId: 'amps', field: 'note', content: '{"a": "\\n"}' });

  await pullChanges(session);

  expect(await getAnswer(session, 'amps')).toMatchObject({ value: '012.50', note: '{"a": "\\n"}' });
});

test('a new template version leaves an existing checklist unchanged', async () => {
  const { server, session } = await createSyncedSession();
  const expected = await getChecklist(session.database, CHECKLIST_ID);
  server.addRecords({
    templates: [buildTemplate({ version: 2, title: 'Revised' }, { New: [buildQuestion('new')] })],
  });

  await pullChanges(session);

  expect(await getChecklist(session.database, CHECKLIST_ID)).toEqual(expected);
});
