import type { ReactElement } from 'react';

import { OpenSyncButton } from '@/components/OpenSyncButton';
import { Banner } from '@/components/ui/Banner';
import { useSession } from '@/contexts/SessionContext';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useUserName } from '@/hooks/useUserName';
import type { Checklist } from '@/lib/checklists/getChecklist';
import { formatDateTime } from '@/lib/formatting';

interface ChecklistLockBannerProps {
  checklist: Checklist;
  /** Replaces the line that names the signer of a submitted checklist. */
  submittedMessage?: string;
}

/** Says why a checklist is read-only. */
export function ChecklistLockBanner({
  checklist,
  submittedMessage,
}: ChecklistLockBannerProps): ReactElement | null {
  const currentDate = useCurrentDate();
  const { lock, submittedBy, submittedAtLocal, recordedAtServer } = checklist;
  const { user } = useSession();
  const signerName = useUserName(submittedBy);
  const isOwnSubmit = lock === 'submitted_pending' || submittedBy === user.id;
  const message =
    submittedMessage ??
    appendTime(`Signed off by ${isOwnSubmit ? 'you' : signerName}`, submittedAtLocal, currentDate);

  switch (lock) {
    case null:
      return null;
    case 'submitted_pending':
      return (
        <Banner
          isRaised
          tone="warning"
          icon="clock-outline"
          title="Submitted — waiting to be recorded"
          message={message}
        />
      );
    case 'submitted_recorded':
      return (
        <Banner
          isRaised
          tone="success"
          icon="check-decagram-outline"
          title={appendTime('Submitted and recorded', recordedAtServer, currentDate)}
          message={message}
        />
      );
    case 'access_removed':
    case 'deleted':
      return (
        <Banner
          tone="errorContainer"
          icon="lock-outline"
          title={
            lock === 'deleted'
              ? 'The project team deleted this checklist'
              : 'This project is no longer shared with you'
          }
          message="Your unsent changes stay readable here until you dismiss them in Sync."
        >
          <OpenSyncButton />
        </Banner>
      );
  }
}

function appendTime(text: string, time: string | null, currentDate: string): string {
  return time === null ? text : `${text} ${formatDateTime(time, currentDate)}`;
}
