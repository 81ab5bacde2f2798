import type { ReactElement } from 'react';

import { SyncRefreshControl } from '@/components/SyncRefreshControl';
import { SyncStatusChip } from '@/components/SyncStatusChip';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useOverviewQuery } from '@/hooks/useOverviewQuery';
import { useProjects } from '@/hooks/useProjects';
import { getLastOpenedChecklist } from '@/lib/checklists/lastOpenedChecklist';
import { listNotices } from '@/lib/projects/notices';

import { ContinueCard } from './ContinueCard';
import { NoProjects } from './NoProjects';
import { ProjectCard } from './ProjectCard';
import { RemovalNotices } from './RemovalNotices';
import { StaleDataLine } from './StaleDataLine';

export function ProjectsScreen(): ReactElement {
  const projects = useProjects();
  const notices = useOverviewQuery(['notices'], ({ database }) => listNotices(database));
  const lastChecklist = useOverviewQuery(['lastOpenedChecklist'], ({ database }) =>
    getLastOpenedChecklist(database),
  );
  // All three appear together, so that no card moves under the user's finger.
  const isLoaded = projects !== undefined && notices !== undefined && lastChecklist !== undefined;

  return (
    <Screen header={<ScreenHeader title="Projects" trailing={<SyncStatusChip />} />}>
      {isLoaded && (
        <ScreenScrollView testID="project-list" refreshControl={<SyncRefreshControl />}>
          <StaleDataLine />
          <RemovalNotices notices={notices} />
          {lastChecklist && <ContinueCard checklist={lastChecklist} />}
          {projects.map((project) => (
            <ProjectCard key={project.id} project={project} />
          ))}
          {projects.length === 0 && <NoProjects />}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
