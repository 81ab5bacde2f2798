import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { StepHeading } from '@/components/StepHeading';
import { useSession } from '@/contexts/SessionContext';
import { selectSyncCounts } from '@/store/syncStatusSlice';

import { UnsyncedChangesBanner } from './UnsyncedChangesBanner';

interface CurrentUserIntroductionProps {
  initialEmail: string;
}

/** Says why Sign-in covers a user's work: their session expired, or another user was invited. */
export function CurrentUserIntroduction({
  initialEmail,
}: CurrentUserIntroductionProps): ReactElement {
  const { user } = useSession();
  const { unsyncedCount } = useSelector(selectSyncCounts);

  return (
    <>
      {initialEmail === user.email ? (
        <StepHeading title="Sign in again">
          Your session has expired. Sign in to sync, or close this and keep working offline.
        </StepHeading>
      ) : (
        <StepHeading title="Switch account">
          This invitation is for another address. {user.displayName} is signed in now, and their
          work stays on this phone if you switch.
        </StepHeading>
      )}
      {unsyncedCount > 0 && <UnsyncedChangesBanner account={user} count={unsyncedCount} />}
    </>
  );
}
