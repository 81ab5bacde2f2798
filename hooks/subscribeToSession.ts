import type { Dispatch } from '@reduxjs/toolkit';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Unsubscribe } from '@/lib/device/Device';
import { reportError } from '@/lib/device/reportError';
import type { SessionEvents } from '@/lib/session/UserContext';
import type { UserSession } from '@/lib/session/UserSession';
import { getSyncCounts } from '@/lib/sync/syncStatus';
import { syncCountsChanged, syncStateChanged, uploadProgressed } from '@/store/syncStatusSlice';

import { getChecklistKey, getOverviewKey } from './queryKeys';
import { cacheSavedAnswers } from './useChecklist';

/** Keeps the store and the query cache up to date with a session's events. */
export function subscribeToSession(
  session: UserSession,
  queryClient: QueryClient,
  dispatch: Dispatch,
): Unsubscribe {
  function addListener<Name extends keyof SessionEvents>(
    name: Name,
    handler: (event: SessionEvents[Name]) => void,
  ): Unsubscribe {
    session.events.on(name, handler);
    return () => session.events.off(name, handler);
  }

  async function reloadQueries(queryKey: QueryKey): Promise<void> {
    // Invalidation alone would reuse a first read that began before the change.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  function reloadCounts(): void {
    getSyncCounts(session.database).then(
      (counts) => dispatch(syncCountsChanged(counts)),
      (error) => reportError(session.device.crashReporter, 'sync_counts_read_failed', error),
    );
  }

  const subscriptions = [
    addListener('answersSaved', (event) => {
      cacheSavedAnswers(queryClient, session, event);
      // A draft can be saved after the user has left its checklist for a list.
      void reloadQueries(getOverviewKey(session, 'focused'));
      reloadCounts();
    }),
    addListener('dataChanged', ({ checklistIds }) => {
      void reloadQueries(getOverviewKey(session));
      checklistIds.forEach((id) => void reloadQueries(getChecklistKey(session, id)));
      reloadCounts();
    }),
    addListener('syncStateChanged', (state) => dispatch(syncStateChanged(state))),
    addListener('uploadProgressed', (progress) => dispatch(uploadProgressed(progress))),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
