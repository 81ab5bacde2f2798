import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { getSignInFailure, type SignInFailure } from '@/lib/auth/signInFailure';

interface SignInRequest {
  sendRequest: (value: string, onSuccess?: () => void) => void;
  isPending: boolean;
  /** The last request's failure, or `offline` while the device has no connection. */
  failure: SignInFailure | null;
  clearFailure: () => void;
}

export function useSignInRequest(mutationFn: (value: string) => Promise<void>): SignInRequest {
  const { networkMonitor } = useServices().adapters;
  const { mutate, reset, isPending, error } = useMutation({ mutationFn });
  const [isOnline, setIsOnline] = useState(true);
  const requestFailure = error && getSignInFailure(error);

  const handleNetworkChange = useEffectEvent((isNowOnline: boolean) => {
    setIsOnline(isNowOnline);
    if (isNowOnline && requestFailure === 'offline') reset();
  });

  useEffect(
    () => networkMonitor.subscribe((value) => handleNetworkChange(value)),
    [networkMonitor],
  );

  return {
    sendRequest(value, onSuccess) {
      if (!isPending) mutate(value, { onSuccess });
    },
    isPending,
    failure: requestFailure ?? (isOnline ? null : 'offline'),
    clearFailure() {
      if (error) reset();
    },
  };
}
