import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import type { RootState } from '@/store/createStore';
import { selectSyncState } from '@/store/syncStatusSlice';

import { navigationRef } from './navigationRef';

/** Opens Sign-in once per expiry: after the user closes it, retries and reconnects leave it closed. */
export function useSignInOnExpiry(): void {
  const failure = useSelector((state: RootState) => selectSyncState(state).failure);
  const hasOpenedRef = useRef(false);

  useEffect(() => {
    if (failure === null) hasOpenedRef.current = false;
    if (failure !== 'session_expired' || hasOpenedRef.current) return;
    hasOpenedRef.current = true;
    // Merging keeps the email of an invitation that has already opened the screen.
    navigationRef.navigate('SignIn', undefined, { merge: true });
  }, [failure]);
}
