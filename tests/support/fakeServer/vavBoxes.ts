import { range } from 'es-toolkit';

import { buildChecklist, buildEquipment } from './records';

/** Adds VAV-1 to VAV-`count` to the first project, and returns the id of each one's checklist. */
export function addVavBoxes(server, count: number): string[] {
  const equipment = range(1, count + 1).map((number) =>
    buildEquipment({
      id: `vav-${number}`,
      tag: `VAV-${number}`,
      name: 'Terminal unit',
      equipmentType: 'VAV boxes',
      location: number % 2 === 1 ? 'Level 1' : 'Level 2',
    }),
  );
  const checklists = equipment.map(({ id }) =>
    buildChecklist({ id: `checklist-${id}`, equipmentId: id }),
  );
  server.addRecords({ equipment, checklists });
  return checklists.map(({ id }) => id);
}
