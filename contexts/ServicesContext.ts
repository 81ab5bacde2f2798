import { createContext, use } from 'react';

import type { SessionManager } from '@/lib/session/SessionManager';

import type { DeviceAdapters } from './DeviceAdapters';

export interface Services {
  adapters: DeviceAdapters;
  sessionManager: SessionManager;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
