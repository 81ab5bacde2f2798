import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { DeviceAdapters } from '@/contexts/DeviceAdapters';
import { createSessionManager, type SessionManager } from '@/lib/session/SessionManager';

import { App } from './App';

/** Returns the app's session manager, which the entry point shares with the background task. */
export function registerApp(adapters: DeviceAdapters): SessionManager {
  const services = { adapters, sessionManager: createSessionManager(adapters) };
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
  return services.sessionManager;
}
