import { createContext, use } from 'react';

import type { UserSession } from '@/lib/session/UserSession';

export interface SessionController {
  /** Null while nobody is signed in. */
  session: UserSession | null;
  /** Opens the stored user's data. A failure sets the session status to open_failed. */
  restoreSession(): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  signOut(options: { discardChanges: boolean }): Promise<void>;
}

export const SessionContext = createContext<SessionController | null>(null);

export function useSessionController(): SessionController {
  const controller = use(SessionContext);
  if (!controller) throw new Error('useSessionController was called outside SessionContext');
  return controller;
}

export function useSession(): UserSession {
  const { session } = useSessionController();
  if (!session) throw new Error('useSession was called while no user is signed in');
  return session;
}
