import { ALDER_STREET } from './alderStreet';
import { NORTHGATE } from './northgate';
import { RIVERSIDE } from './riverside';

export { type DemoProject, getChecklistId, getEquipmentId, type WorkEntry } from './builders';
export { ALDER_STREET, NORTHGATE, RIVERSIDE };

/** In the chronological order of their work entries. */
export const DEMO_PROJECTS = [NORTHGATE, ALDER_STREET, RIVERSIDE];
