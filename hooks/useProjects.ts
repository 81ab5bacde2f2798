import { listProjects, type ProjectSummary } from '@/lib/projects/listProjects';

import { useOverviewQuery } from './useOverviewQuery';

export function useProjects(): ProjectSummary[] | undefined {
  return useOverviewQuery(['projects'], ({ database }) => listProjects(database));
}
