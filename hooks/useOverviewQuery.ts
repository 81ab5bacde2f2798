import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useSession } from '@/contexts/SessionContext';
import type { UserContext } from '@/lib/session/UserContext';

import { getOverviewKey } from './queryKeys';

/**
 * Reads local data that any change can affect, such as a list. It reloads only while its screen is
 * focused, so an answer does not reload the screens beneath. Undefined until the first read ends.
 */
export function useOverviewQuery<Data>(
  keyParts: unknown[],
  loadData: (context: UserContext) => Promise<Data>,
): Data | undefined {
  const session = useSession();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: getOverviewKey(session, 'focused', ...keyParts),
    queryFn: () => loadData(session),
    subscribed: isFocused,
    // The cache evicts an unsubscribed query after five minutes. Without its data, a covered screen
    // would unmount its list and lose the scroll offset.
    placeholderData: keepPreviousData,
  }).data;
}
