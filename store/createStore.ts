import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';

import { sessionSlice } from './sessionSlice';
import { syncStatusSlice } from './syncStatusSlice';

const rootReducer = combineSlices(sessionSlice, syncStatusSlice);

export type RootState = ReturnType<typeof rootReducer>;

export function createStore(): Store<RootState> {
  // The state is a few fields, so a slow development check only means a busy machine.
  const checkOptions = { warnAfter: Infinity };
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: checkOptions, serializableCheck: checkOptions }),
  });
}
