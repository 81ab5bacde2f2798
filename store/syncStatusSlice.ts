import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SessionEvents } from '@/lib/session/UserContext';
import { INITIAL_SYNC_STATE, type SyncState } from '@/lib/sync/SyncState';
import { getSyncStatus, type SyncCounts } from '@/lib/sync/syncStatus';

import { sessionOpened } from './sessionSlice';

interface SyncStatusState {
  syncState: SyncState;
  counts: SyncCounts;
  bytesSentByPhotoId: Record<string, number>;
}

const initialState: SyncStatusState = {
  syncState: INITIAL_SYNC_STATE,
  counts: {
    attentionCount: 0,
    pendingCount: 0,
    unsyncedCount: 0,
    missingImageCount: 0,
    lastSyncAt: null,
  },
  bytesSentByPhotoId: {},
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    syncStateChanged(state, { payload }: PayloadAction<SyncState>) {
      Object.assign(state.syncState, payload);
    },
    syncCountsChanged(state, { payload }: PayloadAction<SyncCounts>) {
      Object.assign(state.counts, payload);
    },
    uploadProgressed(state, { payload }: PayloadAction<SessionEvents['uploadProgressed']>) {
      state.bytesSentByPhotoId[payload.photoId] = payload.bytesSent;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionOpened, (_, { payload }) => ({ ...initialState, counts: payload }));
  },
  selectors: {
    selectSyncState: (state): SyncState => state.syncState,
    selectSyncCounts: (state): SyncCounts => state.counts,
    selectBytesSent: (state, photoId: string): number => state.bytesSentByPhotoId[photoId] ?? 0,
  },
});

export const { syncStateChanged, syncCountsChanged, uploadProgressed } = syncStatusSlice.actions;
export const { selectSyncState, selectSyncCounts, selectBytesSent } = syncStatusSlice.selectors;
export const selectSyncStatus = createSelector(selectSyncCounts, getSyncStatus);
