import { range } from 'es-toolkit';

import { CONTRACTOR } from '../logins';
import {
  AIR_HANDLER_PRE_START,
  AIR_HANDLER_SEQUENCE,
  PANEL_PRE_ENERGIZATION,
  PUMP_INSTALLATION,
  VAV_AIRFLOW,
  VAV_INSTALLATION,
} from '../templates';
import { buildEquipment, buildSubmittedWork, type DemoProject } from './builders';

const airHandlers = buildEquipment(
  [AIR_HANDLER_PRE_START, AIR_HANDLER_SEQUENCE],
  [
    ['AHU-1', 'Classroom air handler', 'Mech 230'],
    ['AHU-2', 'Gymnasium air handler', 'Gym mezzanine'],
    ['AHU-3', 'Cafeteria air handler', 'Gym mezzanine'],
  ],
);

const pumps = buildEquipment(
  [PUMP_INSTALLATION],
  [
    ['HWP-1', 'Heating water pump 1', 'Boiler room'],
    ['HWP-2', 'Heating water pump 2', 'Boiler room'],
  ],
);

const panels = buildEquipment(
  [PANEL_PRE_ENERGIZATION],
  [
    ['DP-1', 'Distribution panel', 'Elec 130'],
    ['MP-1', 'Mechanical panel', 'Boiler room'],
    ['LP-1', 'First floor lighting panel', 'Elec 130'],
    ['LP-2', 'Second floor lighting panel', 'Elec 232'],
    ['KP-1', 'Kitchen panel', 'Kitchen'],
    ['GP-1', 'Gymnasium panel', 'Gym mezzanine'],
  ],
);

const vavBoxes = buildEquipment(
  [VAV_INSTALLATION, VAV_AIRFLOW],
  [...range(101, 114), ...range(201, 215)].map((roomNumber) => [
    `VAV-${roomNumber}`,
    `Classroom ${roomNumber}`,
    roomNumber < 200 ? 'First floor' : 'Second floor',
  ]),
);

export const ALDER_STREET: DemoProject = {
  id: 'alder-street',
  name: 'Alder Street School',
  site: '18 Alder Street',
  members: [CONTRACTOR],
  equipment: [...airHandlers, ...pumps, ...panels, ...vavBoxes],
  workEntries: [
    ...buildSubmittedWork(CONTRACTOR, PANEL_PRE_ENERGIZATION, panels.slice(0, 4)),
    {
      author: CONTRACTOR,
      tag: 'KP-1',
      template: PANEL_PRE_ENERGIZATION,
      questionRange: [0, 5],
      defectNotesByQuestionId: { 'q1-3': 'Prep table is bolted down 28 in. from the panel.' },
    },
    { author: CONTRACTOR, tag: 'HWP-1', template: PUMP_INSTALLATION, questionRange: [0, 3] },
  ],
};
