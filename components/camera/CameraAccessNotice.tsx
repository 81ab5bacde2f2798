import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useToast } from '@/components/ui/useToast';
import { useServices } from '@/contexts/ServicesContext';

import type { CameraAccess } from './useCameraAccess';

interface CameraAccessNoticeProps {
  access: CameraAccess;
  /** Completes "Bluetag needs the camera to …". */
  purpose: string;
  /** A sentence that says what works without the camera. */
  alternative: string;
}

/** Explains why the camera is not shown, and offers the action that enables it. */
export function CameraAccessNotice({
  access,
  purpose,
  alternative,
}: CameraAccessNoticeProps): ReactElement {
  const { linking } = useServices().adapters;
  const { showToast } = useToast();

  function openSettings(): void {
    linking.openSettings().catch(() => {
      showToast({ tone: 'error', message: 'Settings didn’t open. Open it from your home screen.' });
    });
  }

  return (
    <ScreenScrollView padding={0}>
      {access.status === 'undetermined' && (
        <EmptyState
          icon="camera-outline"
          title="Allow camera access"
          message={`Bluetag needs the camera to ${purpose}. Your phone will ask you next.`}
        >
          <Button label="Continue" onPress={access.requestPermission} />
        </EmptyState>
      )}
      {access.status === 'denied' && (
        <EmptyState
          icon="camera-off-outline"
          tone="warning"
          title="Camera access is off"
          message={`Turn it on in Settings to ${purpose}. ${alternative}`}
        >
          <Button label="Open Settings" icon="cog-outline" onPress={openSettings} />
        </EmptyState>
      )}
      {access.status === 'failed' && (
        <EmptyState
          icon="camera-off-outline"
          tone="error"
          title="The camera didn’t start"
          message={`Close any other app that is using it, then try again. ${alternative}`}
        >
          <Button label="Try again" icon="refresh" onPress={access.restartCamera} />
        </EmptyState>
      )}
    </ScreenScrollView>
  );
}
