import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { createQueryClient } from '@/hooks/createQueryClient';
import { createStore } from '@/store/createStore';

/** Each mount creates an empty store and cache, so a restart after an error rereads everything. */
export function StateProviders({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(createStore);
  const [queryClient] = useState(createQueryClient);

  return (
    <StoreProvider store={store}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </StoreProvider>
  );
}
