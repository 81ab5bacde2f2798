import type { TestLogin } from '../../stack';
import type { DemoTemplate } from '../templates';

export interface DemoEquipment {
  tag: string;
  name: string;
  location: string;
  equipmentType: string;
  /** The equipment has one checklist per template. */
  templates: DemoTemplate[];
}

/** The answers that one user gave to one checklist. */
export interface WorkEntry {
  author: TestLogin;
  tag: string;
  template: DemoTemplate;
  /** The arguments to `slice` that select the answered questions. The default is all of them. */
  questionRange?: [startIndex: number, endIndex?: number];
  /** Each of these questions is answered No, with the given note. */
  defectNotesByQuestionId?: Record<string, string>;
  isSubmitted?: boolean;
}

export interface DemoProject {
  id: string;
  name: string;
  site: string;
  members: TestLogin[];
  equipment: DemoEquipment[];
  /** In chronological order. */
  workEntries: WorkEntry[];
}

export type EquipmentRow = [tag: string, name: string, location: string];

export function buildEquipment(
  templates: [DemoTemplate, ...DemoTemplate[]],
  rows: EquipmentRow[],
): DemoEquipment[] {
  const { equipmentType } = templates[0];
  return rows.map(([tag, name, location]) => ({ tag, name, location, equipmentType, templates }));
}

export function buildSubmittedWork(
  author: TestLogin,
  template: DemoTemplate,
  equipment: DemoEquipment[],
): WorkEntry[] {
  return equipment.map(({ tag }) => ({ author, tag, template, isSubmitted: true }));
}

export function getEquipmentId(projectId: string, tag: string): string {
  return `${projectId}_${tag}`;
}

export function getChecklistId(projectId: string, tag: string, templateId: string): string {
  return `${getEquipmentId(projectId, tag)}_${templateId}`;
}
