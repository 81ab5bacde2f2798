import type { Database } from '@/lib/database/Database';
import { loadChecklistIndex } from '@/lib/projects/checklistIndex';
import {
  createListCriteria,
  findNextOpenChecklist,
  type ListCriteria,
} from '@/lib/projects/filterChecklists';

import type { ChecklistSummary } from './checklistSummaries';
import { type Checklist, getChecklist } from './getChecklist';
import { getSubmitRejection, type SubmitRejection } from './getSubmitRejection';
import { getSubmitReview, type SubmitReview } from './submitChecklist';

export interface SubmitReceipt {
  checklist: Checklist;
  review: SubmitReview;
  rejection: SubmitRejection | null;
  nextChecklist: ChecklistSummary | null;
}

/** `listCriteria` defaults to the unfiltered list of the checklist's kind. */
export async function getSubmitReceipt(
  database: Database,
  checklistId: string,
  listCriteria?: ListCriteria,
): Promise<SubmitReceipt | null> {
  const checklist = await getChecklist(database, checklistId);
  if (!checklist) return null;

  const index = await loadChecklistIndex(database, checklist.projectId);
  const criteria = listCriteria ?? createListCriteria(checklist.kind);
  return {
    checklist,
    review: await getSubmitReview(database, checklistId),
    rejection: await getSubmitRejection(database, checklistId),
    nextChecklist: findNextOpenChecklist(index, criteria, checklistId),
  };
}
