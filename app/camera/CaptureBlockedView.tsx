import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { MAX_PHOTOS_PER_QUESTION } from '@/constants/limits';

const NOTICES = {
  photo_limit: {
    icon: 'image-multiple-outline',
    title: `This question has ${MAX_PHOTOS_PER_QUESTION} photos`,
    message: 'That is the most it can hold. To add another, delete one of yours first.',
  },
  checklist_locked: {
    icon: 'lock-outline',
    title: 'This checklist is closed',
    message: 'It was signed off or is no longer shared with you, so it takes no more photos.',
  },
} as const;

interface CaptureBlockedViewProps {
  header: ReactNode;
  reason: keyof typeof NOTICES;
}

export function CaptureBlockedView({ header, reason }: CaptureBlockedViewProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen header={header}>
      <ScreenScrollView padding={0}>
        <EmptyState {...NOTICES[reason]}>
          <Button label="Back to checklist" onPress={navigation.goBack} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
