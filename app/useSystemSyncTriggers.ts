import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { reportError } from '@/lib/device/reportError';
import type { UserSession } from '@/lib/session/UserSession';

/** Syncs when the app returns to the foreground, and has the system sync in the background. */
export function useSystemSyncTriggers(session: UserSession | null): void {
  const { backgroundTask, crashReporter } = useServices().adapters;

  useEffect(() => {
    if (!session) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void session.sync.syncNow();
    });
    return () => subscription.remove();
  }, [session]);

  useEffect(() => {
    if (!session) return;
    backgroundTask
      .register()
      .catch((error) => reportError(crashReporter, 'background_task_registration_failed', error));
  }, [session, backgroundTask, crashReporter]);
}
