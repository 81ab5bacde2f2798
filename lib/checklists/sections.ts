import type { QuestionRecord } from '@/lib/api/types';
import type { Queryable } from '@/lib/database/Database';

export interface Question extends Omit<QuestionRecord, 'order'> {
  /** The section's and the question's position, such as "3.2". */
  number: string;
}

export interface Section {
  id: string;
  number: number;
  title: string;
  questions: Question[];
}

interface QuestionRow extends Pick<Question, 'id' | 'text' | 'type'> {
  sectionId: string;
  sectionTitle: string;
  required: number;
  referenceImageIds: string;
}

/** Returns the sections of the template version that the checklist uses. */
export async function getSections(database: Queryable, checklistId: string): Promise<Section[]> {
  const rows = await database.query<QuestionRow>(
    `SELECT sectionId, sections.title AS sectionTitle,
       questions.id, text, type, required, referenceImageIds
     FROM checklists
     JOIN questions USING (templateId, templateVersion)
     JOIN sections USING (templateId, templateVersion)
     WHERE checklists.id = ? AND sections.id = sectionId
     ORDER BY sections."order", questions."order"`,
    [checklistId],
  );

  const sections: Section[] = [];
  for (const { sectionId, sectionTitle, ...question } of rows) {
    let section = sections.at(-1);
    if (section?.id !== sectionId) {
      section = { id: sectionId, number: sections.length + 1, title: sectionTitle, questions: [] };
      sections.push(section);
    }
    section.questions.push({
      ...question,
      number: `${section.number}.${section.questions.length + 1}`,
      required: Boolean(question.required),
      referenceImageIds: JSON.parse(question.referenceImageIds),
    });
  }
  return sections;
}

export function listQuestions(sections: Section[]): Question[] {
  return sections.flatMap((section) => section.questions);
}
