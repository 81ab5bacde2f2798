import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import type { CameraPermission } from '@/contexts/DeviceAdapters';
import { useServices } from '@/contexts/ServicesContext';
import { reportError } from '@/lib/device/reportError';

export interface CameraAccess {
  status: CameraPermission | 'checking' | 'failed';
  requestPermission: () => void;
  /** Sets the status to failed until `restartCamera` is called. */
  reportFailure: () => void;
  restartCamera: () => void;
}

/** Tracks whether the camera can be shown. It reads the permission again on each foreground. */
export function useCameraAccess(): CameraAccess {
  const { camera, crashReporter } = useServices().adapters;
  const [permission, setPermission] = useState<CameraPermission | 'checking'>('checking');
  const [hasPrompted, setHasPrompted] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function reportFailure(error?: unknown): void {
    reportError(crashReporter, 'camera_start_failed', error);
    setHasFailed(true);
  }

  function readPermission(): void {
    camera.getPermission().then(setPermission, reportFailure);
  }

  function requestPermission(): void {
    camera.requestPermission().then((result) => {
      setPermission(result);
      setHasPrompted(true);
    }, reportFailure);
  }

  function restartCamera(): void {
    setHasFailed(false);
    readPermission();
  }

  function getStatus(): CameraAccess['status'] {
    if (hasFailed) return 'failed';
    // Android leaves the permission undetermined after the first denial.
    return hasPrompted && permission === 'undetermined' ? 'denied' : permission;
  }

  const refreshPermission = useEffectEvent(readPermission);
  useEffect(() => {
    refreshPermission();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshPermission();
    });
    return () => subscription.remove();
  }, []);

  return { status: getStatus(), requestPermission, reportFailure, restartCamera };
}
