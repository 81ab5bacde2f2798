import { listQuestions, type Question } from '@/lib/checklists/sections';

import { useChecklist } from './useChecklist';

/** Returns undefined until the checklist is read, and after it is removed. */
export function useQuestion(checklistId: string, questionId: string): Question | undefined {
  const checklist = useChecklist(checklistId);
  return listQuestions(checklist?.sections ?? []).find(({ id }) => id === questionId);
}
