import type { TemplateRecord } from '@/lib/api/types';
import type { Queryable } from '@/lib/database/Database';
import type { SqlValue } from '@/lib/device/SqliteDriver';

import {
  CHECKLIST_LOCK_SQL,
  CHECKLIST_STATUS_SQL,
  type ChecklistLock,
  type ChecklistStatus,
} from './checklistLock';
import type { Progress } from './progress';

export type ChecklistKind = TemplateRecord['kind'];

/** What a list row shows. Reading it touches no answers. */
export interface ChecklistSummary extends Progress {
  id: string;
  projectId: string;
  equipmentTag: string;
  equipmentName: string;
  equipmentType: string;
  /** Empty when unknown. */
  location: string;
  title: string;
  kind: ChecklistKind;
  status: ChecklistStatus;
  /** Null while the checklist can be edited. */
  lock: ChecklistLock | null;
}

/** The inner joins hide a checklist until its equipment and template have been pulled. */
export const CHECKLIST_TABLES_SQL = `checklists
  JOIN equipment ON equipment.id = checklists.equipmentId
  JOIN templates
    ON templates.id = checklists.templateId AND templates.version = checklists.templateVersion`;

/** Returns the checklists that match the SQL `condition`. */
export function selectChecklistSummaries(
  database: Queryable,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<ChecklistSummary[]> {
  return database.query(
    `SELECT checklists.id, checklists.projectId, answeredCount, checklists.requiredCount, noCount,
       equipment.tag AS equipmentTag, equipment.name AS equipmentName, equipment.equipmentType,
       equipment.location, templates.title, templates.kind,
       ${CHECKLIST_STATUS_SQL} AS status, ${CHECKLIST_LOCK_SQL} AS lock
     FROM ${CHECKLIST_TABLES_SQL} WHERE ${condition}`,
    parameters,
  );
}
