import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncCounts } from '@/lib/sync/syncStatus';

type SessionStatus = 'opening' | 'open_failed' | 'signed_out' | 'first_sync' | 'ready';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'opening' as SessionStatus },
  reducers: {
    sessionOpened(state, { payload: counts }: PayloadAction<SyncCounts>) {
      state.status = counts.lastSyncAt === null ? 'first_sync' : 'ready';
    },
    sessionOpenFailed(state) {
      state.status = 'open_failed';
    },
    firstSyncFinished(state) {
      state.status = 'ready';
    },
    signedOut(state) {
      state.status = 'signed_out';
    },
  },
  selectors: {
    selectSessionStatus: (state): SessionStatus => state.status,
  },
});

export const { sessionOpened, sessionOpenFailed, firstSyncFinished, signedOut } =
  sessionSlice.actions;
export const { selectSessionStatus } = sessionSlice.selectors;
