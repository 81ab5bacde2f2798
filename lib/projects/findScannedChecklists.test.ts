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

  const checklists = await findScannedChecklists(session.database, scannedText, 'project-1');

  expect(checklists.map(({ id }) => id)).toEqual(expectedIds);
});

test("a scan ignores another project's tags", async () => {
  const { session } = await createSyncedSession();

  expect(await findScannedChecklists(session.database, 'AHU-2', 'project-2')).toEqual([]);
});
