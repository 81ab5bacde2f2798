import type { Dispatch } from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '@/lib/device/Device';
import { reportError } from '@/lib/device/reportError';
import type { SessionEvents } from '@/lib/session/UserContext';
import type { UserSession } from '@/lib/session/UserSession';
import { getSyncCounts } from '@/lib/sync/syncStatus';
import { syncCountsChanged, syncStateChanged, uploadProgressed } from '@/store/syncStatusSlice';

import { createQueryReloader } from './createQueryReloader';
import { getChecklistKey, getOverviewKey } from './queryKeys';
import { cacheSavedAnswers } from './useChecklist';

/** Keeps the store and the query cache up to date with a session's events. */
export function subscribeToSession(
  session: UserSession,
  queryClient: QueryClient,
  dispatch: Dispatch,
): Unsubscribe {
  const reloadQueries = createQueryReloader(queryClient);

  function addListener<Name extends keyof SessionEvents>(
    name: Name,
    handler: (event: SessionEvents[Name]) => void,
  ): Unsubscribe {
    session.events.on(name, handler);
    return () => session.events.off(name, handler);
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
      reloadQueries(getOverviewKey(session, 'focused'));
      reloadCounts();
    }),
    addListener('dataChanged', ({ checklistIds }) => {
      reloadQueries(getOverviewKey(session));
      checklistIds.forEach((id) => reloadQueries(getChecklistKey(session, id)));
      reloadCounts();
    }),
    addListener('syncStateChanged', (state) => dispatch(syncStateChanged(state))),
    addListener('uploadProgressed', (progress) => dispatch(uploadProgressed(progress))),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
