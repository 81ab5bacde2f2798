import { CHECKLIST_STATUS_SQL, SHARED_PROJECT_IDS_SQL } from '@/lib/checklists/checklistLock';
import type { Queryable } from '@/lib/database/Database';

export interface ProjectSummary {
  id: string;
  name: string;
  site: string;
  openCount: number;
  submittedCount: number;
  /** False for a project that is kept only because it has unsynced changes. */
  isShared: boolean;
}

export async function listProjects(database: Queryable): Promise<ProjectSummary[]> {
  const rows = await database.query<
    Omit<ProjectSummary, 'submittedCount' | 'isShared'> & { totalCount: number; isShared: number }
  >(
    `SELECT projects.id, name, site, projects.id IN (${SHARED_PROJECT_IDS_SQL}) AS isShared,
       count(checklists.rowid) AS totalCount,
       count(*) FILTER (WHERE ${CHECKLIST_STATUS_SQL} = 'open') AS openCount
     FROM projects LEFT JOIN checklists ON projectId = projects.id AND deleted = 0
     GROUP BY projects.id ORDER BY name COLLATE NOCASE`,
  );
  return rows.map(({ totalCount, isShared, ...project }) => ({
    ...project,
    submittedCount: totalCount - project.openCount,
    isShared: Boolean(isShared),
  }));
}
