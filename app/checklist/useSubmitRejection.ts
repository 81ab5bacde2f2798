import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/contexts/SessionContext';
import { getChecklistKey } from '@/hooks/queryKeys';
import { getSubmitRejection, type SubmitRejection } from '@/lib/checklists/getSubmitRejection';

/** Returns undefined until the first read ends. */
export function useSubmitRejection(checklistId: string): SubmitRejection | null | undefined {
  const session = useSession();
  return useQuery({
    queryKey: [...getChecklistKey(session, checklistId), 'submitRejection'],
    queryFn: () => getSubmitRejection(session.database, checklistId),
  }).data;
}
