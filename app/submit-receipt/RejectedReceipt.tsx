import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { SubmitRejection } from '@/lib/checklists/getSubmitRejection';

interface RejectedReceiptProps {
  /** Null if the project team reopened the checklist after it was recorded. */
  rejection: SubmitRejection | null;
  onOpenChecklist: () => void;
}

export function RejectedReceipt({
  rejection,
  onOpenChecklist,
}: RejectedReceiptProps): ReactElement {
  const title = rejection ? 'Sign-off not accepted' : 'This checklist is open again';
  useAnnouncement(title);

  return (
    <Screen background="surface">
      <ScreenScrollView>
        <EmptyState
          icon={rejection ? 'alert-octagon-outline' : 'lock-open-variant-outline'}
          tone={rejection ? 'error' : 'info'}
          title={title}
          message={rejection?.reason ?? 'The project team reopened it. Your answers are kept.'}
        >
          <Button label="Open checklist" onPress={onOpenChecklist} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
