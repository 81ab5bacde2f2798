import type { components } from '@/lib/api/schema.generated';

import type { DiagramName } from '../renderDiagram';

type Schemas = components['schemas'];

export interface DemoQuestion extends Omit<Schemas['QuestionInput'], 'referenceImageIds'> {
  diagramNames: DiagramName[];
  /** The values that seeded answers cycle through. With none, the question stays unanswered. */
  sampleValues: string[];
}

export interface DemoTemplate extends Omit<Schemas['TemplateInput'], 'sections'> {
  id: string;
  sections: { id: string; title: string; questions: DemoQuestion[] }[];
}

type QuestionDraft = Omit<DemoQuestion, 'id'>;
type QuestionOptions = Partial<Pick<DemoQuestion, 'required' | 'diagramNames' | 'sampleValues'>>;

export function buildYesNoQuestion(text: string, options: QuestionOptions = {}): QuestionDraft {
  const defaults = { required: true, diagramNames: [], sampleValues: ['yes'] };
  return { text, type: 'yes_no_na', ...defaults, ...options };
}

export function buildTextQuestion(text: string, options: QuestionOptions): QuestionDraft {
  return { text, type: 'text', required: true, diagramNames: [], sampleValues: [], ...options };
}

/** Numbers the sections and questions: the question that the app shows as 3.1 has the id `q3-1`. */
export function buildSections(
  questionsByTitle: Record<string, QuestionDraft[]>,
): DemoTemplate['sections'] {
  return Object.entries(questionsByTitle).map(([title, questions], sectionIndex) => ({
    id: `s${sectionIndex + 1}`,
    title,
    questions: questions.map((question, questionIndex) => ({
      ...question,
      id: `q${sectionIndex + 1}-${questionIndex + 1}`,
    })),
  }));
}
