import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useSelector } from 'react-redux';

import { SessionContext } from '@/contexts/SessionContext';
import { useSessionLifecycle } from '@/hooks/useSessionLifecycle';
import { selectSessionStatus } from '@/store/sessionSlice';

import { DatabaseErrorView } from './errors/DatabaseErrorView';
import { NavigationRoot } from './navigation/NavigationRoot';
import { SplashView } from './SplashView';
import { useAppFonts } from './useAppFonts';
import { useSystemSyncTriggers } from './useSystemSyncTriggers';

export function SessionRoot(): ReactElement {
  const controller = useSessionLifecycle();
  const status = useSelector(selectSessionStatus);
  const areFontsReady = useAppFonts();
  const isLoading = status === 'opening' || !areFontsReady;
  useSystemSyncTriggers(controller.session);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return <SplashView />;
  if (status === 'open_failed') return <DatabaseErrorView onRetry={controller.restoreSession} />;

  return (
    <SessionContext value={controller}>
      <NavigationRoot />
    </SessionContext>
  );
}
