import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '@/contexts/ServicesContext';
import type { SessionController } from '@/contexts/SessionContext';
import { reportError } from '@/lib/device/reportError';
import type { UserSession } from '@/lib/session/UserSession';
import { getSyncCounts } from '@/lib/sync/syncStatus';
import { sessionOpened, sessionOpenFailed, signedOut } from '@/store/sessionSlice';

import { getUserKey } from './queryKeys';
import { subscribeToSession } from './subscribeToSession';
import { getUserNamesQuery } from './useUserName';

/** Restores the stored session on mount, syncs it, and returns the value for SessionContext. */
export function useSessionLifecycle(): SessionController {
  const { adapters, sessionManager } = useServices();
  const queryClient = useQueryClient();
  const dispatch = useDispatch();
  const [session, setSession] = useState<UserSession | null>(null);

  async function showSession(nextSession: UserSession | null): Promise<void> {
    if (!nextSession) {
      setSession(null);
      dispatch(signedOut());
      return;
    }
    const counts = await getSyncCounts(nextSession.database);
    await queryClient.prefetchQuery(getUserNamesQuery(nextSession));
    setSession(nextSession);
    dispatch(sessionOpened(counts));
  }

  function restoreSession(): Promise<void> {
    return sessionManager
      .getSession()
      .then(showSession)
      .catch((error) => {
        reportError(adapters.crashReporter, 'database_open_failed', error);
        dispatch(sessionOpenFailed());
      });
  }

  const restoreOnMount = useEffectEvent(restoreSession);
  useEffect(() => {
    void restoreOnMount();
  }, []);

  useEffect(() => {
    if (!session) return;
    const unsubscribe = subscribeToSession(session, queryClient, dispatch);
    session.sync.start();
    return () => {
      unsubscribe();
      queryClient.removeQueries({ queryKey: getUserKey(session) });
    };
  }, [session, queryClient, dispatch]);

  return {
    session,
    restoreSession,
    async signIn(email, code) {
      const nextSession = await sessionManager.signIn(email, code);
      if (nextSession === session) void session.sync.syncNow();
      else await showSession(nextSession);
    },
    // After a failure, the restore reopens whatever remains.
    signOut: (options) => sessionManager.signOut(options).finally(restoreSession),
  };
}
