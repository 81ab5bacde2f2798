import { CONTRACTOR, TEAMMATE } from '../logins';
import {
  AIR_HANDLER_PRE_START,
  AIR_HANDLER_SEQUENCE,
  CHILLER_INSTALLATION,
  CHILLER_START_UP,
  PANEL_PRE_ENERGIZATION,
  PUMP_INSTALLATION,
  VAV_INSTALLATION,
} from '../templates';
import { buildEquipment, buildSubmittedWork, type DemoProject } from './builders';
import { RIVERSIDE_VAV_BOXES } from './riversideVavBoxes';

const airHandlers = buildEquipment(
  [AIR_HANDLER_PRE_START, AIR_HANDLER_SEQUENCE],
  [
    ['AHU-01', 'Ward air handler', 'Penthouse'],
    ['AHU-02', 'Surgery air handler', 'Mech B-014'],
    ['AHU-03', 'Lobby air handler', 'Mech B-014'],
  ],
);

const chillers = buildEquipment(
  [CHILLER_INSTALLATION, CHILLER_START_UP],
  [
    ['CH-1', 'Chiller 1', 'Central plant'],
    ['CH-2', 'Chiller 2', 'Central plant'],
  ],
);

const pumps = buildEquipment(
  [PUMP_INSTALLATION],
  [
    ['CHWP-1', 'Chilled water pump 1', 'Central plant'],
    ['CHWP-2', 'Chilled water pump 2', 'Central plant'],
    ['CWP-1', 'Condenser water pump 1', 'Central plant'],
    ['CWP-2', 'Condenser water pump 2', 'Central plant'],
    ['HWP-1', 'Heating water pump 1', 'Boiler room B-020'],
    ['HWP-2', 'Heating water pump 2', 'Boiler room B-020'],
  ],
);

const panels = buildEquipment(
  [PANEL_PRE_ENERGIZATION],
  [
    ['DP-B1', 'Plant distribution panel', 'Elec B-008'],
    ['EQ-P1', 'Equipment branch panel', 'Penthouse'],
    ['CR-2A', 'Surgery critical branch panel', 'Level 2 Surgery'],
    ['LS-1A', 'Life safety branch panel', 'Elec B-008'],
  ],
);

export const RIVERSIDE: DemoProject = {
  id: 'riverside',
  name: 'Riverside Medical, East Wing',
  site: '400 Harbor Road',
  members: [CONTRACTOR, TEAMMATE],
  equipment: [...airHandlers, ...chillers, ...pumps, ...panels, ...RIVERSIDE_VAV_BOXES],
  workEntries: [
    ...buildSubmittedWork(TEAMMATE, PANEL_PRE_ENERGIZATION, panels.slice(0, 2)),
    ...buildSubmittedWork(TEAMMATE, PUMP_INSTALLATION, pumps.slice(0, 4)),
    ...buildSubmittedWork(TEAMMATE, CHILLER_INSTALLATION, chillers.slice(0, 1)),
    ...buildSubmittedWork(CONTRACTOR, AIR_HANDLER_PRE_START, airHandlers.slice(0, 1)),
    ...buildSubmittedWork(TEAMMATE, VAV_INSTALLATION, RIVERSIDE_VAV_BOXES.slice(0, 90)),
    ...buildSubmittedWork(CONTRACTOR, VAV_INSTALLATION, RIVERSIDE_VAV_BOXES.slice(90, 139)),
    {
      author: CONTRACTOR,
      tag: 'VAV-2-70',
      template: VAV_INSTALLATION,
      defectNotesByQuestionId: {
        'q2-1': 'Only two diameters fit beside the beam. Engineer accepted this in RFI 212.',
      },
      isSubmitted: true,
    },
    {
      author: TEAMMATE,
      tag: 'VAV-3-1',
      template: VAV_INSTALLATION,
      defectNotesByQuestionId: { 'q1-4': 'Cable tray runs 9 in. from the enclosure door.' },
    },
    { author: TEAMMATE, tag: 'VAV-3-2', template: VAV_INSTALLATION, questionRange: [0, 14] },
    {
      author: CONTRACTOR,
      tag: 'VAV-3-3',
      template: VAV_INSTALLATION,
      questionRange: [0, 12],
      defectNotesByQuestionId: {
        'q2-3': 'Flex to the window diffuser is about 9 ft and crushed at the sprinkler main.',
        'q3-2': 'Valve is in backwards. Pipefitter has been told.',
      },
    },
    { author: CONTRACTOR, tag: 'VAV-3-4', template: VAV_INSTALLATION, questionRange: [0, 4] },
    {
      author: TEAMMATE,
      tag: 'HWP-1',
      template: PUMP_INSTALLATION,
      questionRange: [0, 8],
      defectNotesByQuestionId: { 'q2-2': 'Suction elbow has no support leg yet.' },
    },
    { author: TEAMMATE, tag: 'CH-2', template: CHILLER_INSTALLATION, questionRange: [0, 7] },
    { author: TEAMMATE, tag: 'CH-1', template: CHILLER_START_UP, questionRange: [0, 5] },
    { author: TEAMMATE, tag: 'AHU-03', template: AIR_HANDLER_PRE_START, questionRange: [0, 1] },
    { author: TEAMMATE, tag: 'AHU-02', template: AIR_HANDLER_PRE_START, questionRange: [14, 18] },
    { author: TEAMMATE, tag: 'AHU-01', template: AIR_HANDLER_SEQUENCE, questionRange: [0, 15] },
    { author: CONTRACTOR, tag: 'CH-1', template: CHILLER_START_UP, questionRange: [5, 9] },
    {
      author: CONTRACTOR,
      tag: 'AHU-03',
      template: AIR_HANDLER_PRE_START,
      questionRange: [1],
      defectNotesByQuestionId: { 'q1-2': 'Filter door gasket is torn at the hinge.' },
    },
    {
      author: CONTRACTOR,
      tag: 'AHU-02',
      template: AIR_HANDLER_PRE_START,
      questionRange: [0, 10],
      defectNotesByQuestionId: { 'q3-2': 'Lower bracket is missing two bolts.' },
    },
  ],
};
