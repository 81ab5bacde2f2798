import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { StepHeading } from '@/components/StepHeading';
import { StepLayout } from '@/components/StepLayout';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { useIsSmallScreen } from '@/components/ui/useIsSmallScreen';
import { useOverviewQuery } from '@/hooks/useOverviewQuery';
import { getFirstSyncProgress } from '@/lib/sync/firstSyncProgress';
import { firstSyncFinished } from '@/store/sessionSlice';
import { selectSyncState } from '@/store/syncStatusSlice';

import { InterruptedStep } from './InterruptedStep';
import { NoMembershipView } from './NoMembershipView';
import { ProgressCard } from './ProgressCard';

export function FirstSyncScreen(): ReactElement {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isSmallScreen = useIsSmallScreen();
  const { nextRetryAt } = useSelector(selectSyncState);
  const progress =
    useOverviewQuery(['firstSyncProgress'], ({ database }) => getFirstSyncProgress(database)) ??
    null;
  const projectCount = progress?.projects.totalCount;
  const isComplete = projectCount !== 0 && progress?.fraction === 1;

  useEffect(() => {
    if (isComplete && isFocused) dispatch(firstSyncFinished());
  }, [isComplete, isFocused, dispatch]);

  if (projectCount === 0) return <NoMembershipView />;

  return (
    <Screen background="surface">
      <StepLayout>
        {!isSmallScreen && <Logo height={68} />}
        {nextRetryAt === null ? (
          <>
            <StepHeading title="Getting you ready to work offline">
              Stay connected while your projects copy to this phone.
            </StepHeading>
            <ProgressCard progress={progress} />
          </>
        ) : (
          <InterruptedStep progress={progress} />
        )}
      </StepLayout>
    </Screen>
  );
}
