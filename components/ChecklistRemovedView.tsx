import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';
import { Screen } from './ui/Screen';
import { ScreenScrollView } from './ui/ScreenScrollView';

/** Replaces a screen whose checklist a sync removed from the device. */
export function ChecklistRemovedView(): ReactElement {
  const navigation = useNavigation();

  function openProjects(): void {
    navigation.navigate('Tabs', { screen: 'Projects' }, { pop: true });
  }

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="clipboard-remove-outline"
          title="This checklist is no longer available"
          message="The project team deleted it or stopped sharing its project with you."
        >
          <Button label="Back to projects" variant="secondary" onPress={openProjects} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
