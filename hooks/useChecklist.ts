import { type QueryClient, useQuery } from '@tanstack/react-query';
import { groupBy, keyBy } from 'es-toolkit';

import { useSession } from '@/contexts/SessionContext';
import { type AnswersByQuestionId, getAnswers } from '@/lib/answers/answerRows';
import { type Checklist, getChecklist } from '@/lib/checklists/getChecklist';
import { listPhotos, type Photo } from '@/lib/photos/photoRows';
import type { SessionEvents, UserContext } from '@/lib/session/UserContext';

import { getChecklistKey, getOverviewKey } from './queryKeys';

// Each hook returns undefined until its first read ends. Across reloads, an unchanged question,
// answer or photo list keeps its identity.

export function useChecklist(checklistId: string): Checklist | null | undefined {
  const session = useSession();
  return useQuery({
    queryKey: getOverviewKey(session, 'checklist', checklistId),
    queryFn: () => getChecklist(session.database, checklistId),
  }).data;
}

export function useAnswers(checklistId: string): AnswersByQuestionId | undefined {
  const session = useSession();
  return useQuery({
    queryKey: getChecklistKey(session, checklistId, 'answers'),
    queryFn: () => getAnswers(session.database, checklistId),
  }).data;
}

export function usePhotosByQuestionId(
  checklistId: string,
): Partial<Record<string, Photo[]>> | undefined {
  const session = useSession();
  return useQuery({
    queryKey: getChecklistKey(session, checklistId, 'photos'),
    queryFn: async () =>
      groupBy(await listPhotos(session.database, checklistId), (photo) => photo.questionId),
  }).data;
}

/** Shows committed answers without reading the checklist again. */
export function cacheSavedAnswers(
  queryClient: QueryClient,
  context: UserContext,
  { checklistId, answers, progress }: SessionEvents['answersSaved'],
): void {
  queryClient.setQueryData<AnswersByQuestionId>(
    getChecklistKey(context, checklistId, 'answers'),
    (cached) => cached && { ...cached, ...keyBy(answers, (answer) => answer.questionId) },
  );
  queryClient.setQueryData<Checklist | null>(
    getOverviewKey(context, 'checklist', checklistId),
    (cached) => cached && { ...cached, ...progress },
  );
}
