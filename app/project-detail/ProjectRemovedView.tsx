import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';

interface ProjectRemovedViewProps {
  onBack: () => void;
}

export function ProjectRemovedView({ onBack }: ProjectRemovedViewProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Project" onBack={onBack} />}>
      <ScreenScrollView>
        <EmptyState
          icon="lock-outline"
          title="This project is no longer shared with you"
          message="It was removed from this phone. Ask your project team if you still need it."
        >
          <Button label="Back to projects" onPress={onBack} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
