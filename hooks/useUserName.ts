import { type QueryKey, useQuery } from '@tanstack/react-query';

import { useSession } from '@/contexts/SessionContext';
import { getUserNames } from '@/lib/projects/userNames';
import type { UserContext } from '@/lib/session/UserContext';

import { getOverviewKey } from './queryKeys';

interface UserNamesQuery {
  queryKey: QueryKey;
  queryFn(): Promise<Record<string, string>>;
  staleTime: number;
  gcTime: number;
}

/** It is loaded when the session opens and then kept, so that a name never appears late. */
export function getUserNamesQuery(context: UserContext): UserNamesQuery {
  return {
    queryKey: getOverviewKey(context, 'userNames'),
    queryFn: () => getUserNames(context.database),
    staleTime: Infinity,
    gcTime: Infinity,
  };
}

/** Returns "You" for the current user. */
export function useUserName(userId: string | null): string {
  const session = useSession();
  const { data: names } = useQuery(getUserNamesQuery(session));
  if (userId === session.user.id) return 'You';
  return names?.[userId ?? ''] ?? 'A teammate';
}
