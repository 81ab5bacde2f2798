import { type ReactElement, useDeferredValue, useState } from 'react';

import type { RootStackScreenProps } from '@/app/navigation/routes';
import { SyncStatusChip } from '@/components/SyncStatusChip';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useChecklistIndex } from '@/hooks/useChecklistIndex';
import { useProjects } from '@/hooks/useProjects';
import { createListCriteria, type ListCriteria } from '@/lib/projects/filterChecklists';

import { ChecklistList } from './ChecklistList';
import { ProjectRemovedView } from './ProjectRemovedView';
import { SearchBar } from './SearchBar';
import { SEGMENTS } from './segments';

export function ProjectDetailScreen({
  route,
  navigation,
}: RootStackScreenProps<'ProjectDetail'>): ReactElement {
  const { projectId } = route.params;
  const projects = useProjects();
  const index = useChecklistIndex(projectId);
  const [criteria, setCriteria] = useState(createListCriteria('checklist'));
  // A keystroke shows in the field before the list renders its results.
  const listCriteria = useDeferredValue(criteria);
  const project = projects?.find(({ id }) => id === projectId);

  function updateCriteria(changes: Partial<ListCriteria>): void {
    setCriteria((current) => ({ ...current, ...changes }));
  }

  if (projects && !project) return <ProjectRemovedView onBack={navigation.goBack} />;

  return (
    <Screen
      header={
        <ScreenHeader
          title={project?.name}
          titleVariant="subheading"
          onBack={navigation.goBack}
          trailing={<SyncStatusChip size="compact" />}
        >
          <SegmentedControl
            segments={Object.values(SEGMENTS)}
            value={criteria.kind}
            onChange={(kind) => updateCriteria({ kind })}
          />
          <SearchBar
            query={criteria.query}
            onChangeQuery={(query) => updateCriteria({ query })}
            onScan={() => navigation.navigate('Scanner', { projectId })}
          />
        </ScreenHeader>
      }
    >
      {project && index && (
        <ChecklistList
          index={index}
          criteria={listCriteria}
          isShared={project.isShared}
          onChangeCriteria={updateCriteria}
        />
      )}
    </Screen>
  );
}
