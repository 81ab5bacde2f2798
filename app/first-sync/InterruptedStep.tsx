import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { StepHeading } from '@/components/StepHeading';
import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { SPACING } from '@/constants/theme';
import { useSession } from '@/contexts/SessionContext';
import type { FirstSyncProgress } from '@/lib/sync/firstSyncProgress';
import type { SyncFailure } from '@/lib/sync/SyncState';
import { firstSyncFinished } from '@/store/sessionSlice';
import { selectSyncState } from '@/store/syncStatusSlice';

import { ProgressCard } from './ProgressCard';
import { SwitchAccountButton } from './SwitchAccountButton';

const TITLE = 'Copying was interrupted';
const MISSING_IMAGES_MESSAGE =
  'Some reference images did not download. You can start without them, and Bluetag keeps trying.';
const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  network: 'The connection was lost. Copying continues from here once you have a signal.',
  server: 'The server had a problem. Copying continues from here once it is back.',
  device: 'Your projects could not be saved. Free up some storage on this phone, then try again.',
  session_expired: 'Your session has expired. Sign in again to continue from here.',
};

interface InterruptedStepProps {
  progress: FirstSyncProgress | null;
}

export function InterruptedStep({ progress }: InterruptedStepProps): ReactElement {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { sync } = useSession();
  const { failure } = useSelector(selectSyncState);
  const hasRowsToPull = !progress?.checklists.isComplete;
  useAnnouncement(TITLE);

  return (
    <>
      <StepHeading title={TITLE}>
        {failure ? FAILURE_MESSAGES[failure] : MISSING_IMAGES_MESSAGE}
      </StepHeading>
      <ProgressCard progress={progress} isInterrupted />
      <View style={styles.actions}>
        {failure === 'session_expired' ? (
          <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
        ) : (
          <Button label="Try again" icon="sync" onPress={sync.syncNow} />
        )}
        {hasRowsToPull ? (
          <SwitchAccountButton />
        ) : (
          <Button
            label="Go to projects"
            variant="secondary"
            onPress={() => dispatch(firstSyncFinished())}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.lg },
});
