import { buildChecklist, buildEquipment } from '@/tests/support/fakeServer/records';
import { createSyncedSession } from '@/tests/support/session/testSession';

import { findScannedChecklists } from './findScannedChecklists';

test.each([
  [' ahu-2\n', ['checklist-2']],
  ['equipment-2', ['checklist-2']],
  ['https://assets.test/tags/AHU-2', ['checklist-2']],
  ['https://assets.test/tags/AHU%2D2/?source=label', ['checklist-2']],
  ['https://assets.test/find?tag=AHU-2', ['checklist-2']],
  ['https://assets.test/#/equipment/equipment-2', ['checklist-2']],
  ['https://assets.test/100%', []],
  ['AHU', []],
])('the code %j finds %j', async (scannedText, expectedIds) => {
  const { session } = await createSyncedSession();

  const checklists = await findScannedChecklists(session.database, scannedText);

  expect(checklists.map(({ id }) => id)).toEqual(expectedIds);
});

test("a scan inside a project ignores another project's tags", async () => {
  const { session } = await createSyncedSession();

  expect(await findScannedChecklists(session.database, 'AHU-2', 'project-2')).toEqual([]);
});

test('a scan ignores a project whose own row has not been pulled yet', async () => {
  const { server, session } = await createSyncedSession();
  const projectId = 'project-2';
  server.addRecords({
    equipment: [buildEquipment({ id: 'pump', tag: 'P-1', projectId })],
    checklists: [buildChecklist({ id: 'pump-checklist', equipmentId: 'pump', projectId })],
  });
  await session.sync.syncNow();

  expect(await findScannedChecklists(session.database, 'P-1')).toEqual([]);
});
