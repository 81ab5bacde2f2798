import { range } from 'es-toolkit';

import { CONTRACTOR } from '../logins';
import {
  CHILLER_INSTALLATION,
  CHILLER_START_UP,
  COMPUTER_ROOM_UNIT_INSTALLATION,
  PANEL_PRE_ENERGIZATION,
  PUMP_INSTALLATION,
} from '../templates';
import {
  buildEquipment,
  buildSubmittedWork,
  type DemoProject,
  type EquipmentRow,
} from './builders';

const chillers = buildEquipment(
  [CHILLER_INSTALLATION, CHILLER_START_UP],
  range(1, 4).map((number) => [`CH-2${number}`, `Hall 2 chiller ${number}`, 'Chiller plant']),
);

const pumps = buildEquipment(
  [PUMP_INSTALLATION],
  range(1, 4).flatMap((number): EquipmentRow[] => [
    [`CHWP-2${number}`, `Chilled water pump ${number}`, 'Chiller plant'],
    [`CWP-2${number}`, `Condenser water pump ${number}`, 'Chiller plant'],
  ]),
);

const computerRoomUnits = buildEquipment(
  [COMPUTER_ROOM_UNIT_INSTALLATION],
  range(1, 21).map((number) => [
    `CRAH-${number}`,
    `Downflow cooling unit ${number}`,
    number <= 10 ? 'East gallery' : 'West gallery',
  ]),
);

const panels = buildEquipment(
  [PANEL_PRE_ENERGIZATION],
  range(1, 17).flatMap((row) =>
    ['A', 'B'].map((feed): EquipmentRow => [
      `RPP-${row}${feed}`,
      `Row ${row} power panel, feed ${feed}`,
      row <= 8 ? 'Hall 2 north' : 'Hall 2 south',
    ]),
  ),
);

export const NORTHGATE: DemoProject = {
  id: 'northgate',
  name: 'Northgate Data Hall 2',
  site: 'Northgate Campus',
  members: [CONTRACTOR],
  equipment: [...chillers, ...pumps, ...computerRoomUnits, ...panels],
  workEntries: [
    ...buildSubmittedWork(CONTRACTOR, PUMP_INSTALLATION, pumps),
    ...buildSubmittedWork(CONTRACTOR, CHILLER_INSTALLATION, chillers),
    ...buildSubmittedWork(CONTRACTOR, PANEL_PRE_ENERGIZATION, panels.slice(0, 22)),
    ...buildSubmittedWork(
      CONTRACTOR,
      COMPUTER_ROOM_UNIT_INSTALLATION,
      computerRoomUnits.slice(0, 15),
    ),
    ...buildSubmittedWork(CONTRACTOR, CHILLER_START_UP, chillers.slice(0, 2)),
    {
      author: CONTRACTOR,
      tag: 'CH-23',
      template: CHILLER_START_UP,
      questionRange: [0, 8],
      defectNotesByQuestionId: {
        'q2-4': 'Flow switch stayed closed with the pump off. Test stopped until it is replaced.',
      },
    },
    {
      author: CONTRACTOR,
      tag: 'CRAH-16',
      template: COMPUTER_ROOM_UNIT_INSTALLATION,
      questionRange: [0, 11],
      defectNotesByQuestionId: { 'q2-5': 'Cable stops 3 ft short of the valve side.' },
    },
    { author: CONTRACTOR, tag: 'RPP-12A', template: PANEL_PRE_ENERGIZATION, questionRange: [0, 9] },
  ],
};
