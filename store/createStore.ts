import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';

import { sessionSlice } from './sessionSlice';
import { syncStatusSlice } from './syncStatusSlice';

const rootReducer = combineSlices(sessionSlice, syncStatusSlice);

export type RootState = ReturnType<typeof rootReducer>;

export function createStore(): Store<RootState> {
  return configureStore({ reducer: rootReducer });
}
