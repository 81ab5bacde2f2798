import type { AnswersByQuestionId } from '@/lib/answers/answerRows';
import type { Answer } from '@/lib/answers/computeAnswer';
import type { Checklist } from '@/lib/checklists/getChecklist';
import type { Question, Section } from '@/lib/checklists/sections';
import type { Photo } from '@/lib/photos/photoRows';

export interface ChecklistContent {
  checklist: Checklist;
  answers: AnswersByQuestionId;
  photos: Partial<Record<string, Photo[]>>;
}

/** Each property keeps its identity until it changes, so that a memoized question can skip. */
export interface QuestionContent {
  question: Question;
  answer: Answer | undefined;
  photos: readonly Photo[];
}

export type ListItem = { key: string; section: Section } & (
  | { type: 'section_header'; answeredCount: number; requiredCount: number }
  | { type: 'question'; content: QuestionContent }
  | { type: 'section_footer'; hasUnansweredChoices: boolean }
);

const NO_PHOTOS: readonly Photo[] = [];

export function buildListItems(content: ChecklistContent): ListItem[] {
  return content.checklist.sections.flatMap((section) => buildSectionItems(section, content));
}

/** Returns the index to scroll to, or -1. A section's first question is shown with its header. */
export function findScrollIndex(items: ListItem[], questionId: string | undefined): number {
  const index = items.findIndex(
    (item) => item.type === 'question' && item.content.question.id === questionId,
  );
  return items[index - 1]?.type === 'section_header' ? index - 1 : index;
}

export function getChoiceQuestionIds({ questions }: Section): string[] {
  return questions.filter(({ type }) => type === 'yes_no_na').map(({ id }) => id);
}

function buildSectionItems(
  section: Section,
  { checklist, answers, photos }: ChecklistContent,
): ListItem[] {
  const requiredQuestions = section.questions.filter(({ required }) => required);
  const items: ListItem[] = [
    {
      type: 'section_header',
      key: `header/${section.id}`,
      section,
      answeredCount: requiredQuestions.filter(({ id }) => answers[id]?.value).length,
      requiredCount: requiredQuestions.length,
    },
  ];
  for (const question of section.questions) {
    const { id } = question;
    const content = { question, answer: answers[id], photos: photos[id] ?? NO_PHOTOS };
    items.push({ type: 'question', key: `question/${id}`, section, content });
  }

  const choiceQuestionIds = getChoiceQuestionIds(section);
  if (checklist.lock === null && choiceQuestionIds.length > 1) {
    items.push({
      type: 'section_footer',
      key: `footer/${section.id}`,
      section,
      hasUnansweredChoices: choiceQuestionIds.some((id) => !answers[id]?.value),
    });
  }
  return items;
}
