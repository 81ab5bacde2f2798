import { type ChecklistIndex, loadChecklistIndex } from '@/lib/projects/checklistIndex';

import { useOverviewQuery } from './useOverviewQuery';

export function useChecklistIndex(projectId: string): ChecklistIndex | undefined {
  return useOverviewQuery(['checklistIndex', projectId], ({ database }) =>
    loadChecklistIndex(database, projectId),
  );
}
