import type { QueryKey } from '@tanstack/react-query';

import type { UserContext } from '@/lib/session/UserContext';

type ChecklistPart = 'answers' | 'photos';

/** Every key starts with the user's id, so that no user is ever shown another's cached data. */
export function getUserKey({ user }: UserContext): QueryKey {
  return [user.id];
}

/** For data that any change can affect. Without `parts`, it matches all such queries. */
export function getOverviewKey(context: UserContext, ...parts: unknown[]): QueryKey {
  return [...getUserKey(context), 'overview', ...parts];
}

/** For data that only a change to this checklist affects. */
export function getChecklistKey(
  context: UserContext,
  checklistId: string,
  part?: ChecklistPart,
): QueryKey {
  return [...getUserKey(context), 'checklist', checklistId, ...(part ? [part] : [])];
}
