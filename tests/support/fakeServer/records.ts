import { hash } from 'node:crypto';

import type {
  AnswerRecord,
  ChecklistRecord,
  EquipmentRecord,
  ProjectRecord,
  QuestionRecord,
  ReferenceImageRecord,
  TemplateRecord,
} from '@/lib/api/types';

export const USER = { id: 'user-1', email: 'ada@example.com', displayName: 'Ada Okafor' };
export const TEAMMATE = { id: 'user-2', email: 'ben@example.com', displayName: 'Ben Ruiz' };

export function buildJpegBytes(sizeBytes = 2000): Uint8Array {
  const bytes = new Uint8Array(sizeBytes);
  bytes.set([0xff, 0xd8, 0xff]);
  return bytes;
}

export function buildProject(overrides: Partial<ProjectRecord> = {}): ProjectRecord {
  return {
    id: 'project-1',
    name: 'Harbor Clinic',
    site: '12 Dock Street',
    memberIds: [USER.id, TEAMMATE.id],
    updatedAt: '2027-01-04T08:00:00.000Z',
    ...overrides,
  };
}

export function buildEquipment(overrides: Partial<EquipmentRecord> = {}): EquipmentRecord {
  return {
    id: 'equipment-1',
    projectId: 'project-1',
    tag: 'AHU-1',
    name: 'Lobby air handler',
    equipmentType: 'Air handlers',
    location: 'Roof',
    ...overrides,
  };
}

export function buildQuestion(id: string, overrides: Partial<QuestionRecord> = {}): QuestionRecord {
  return {
    id,
    text: `Question ${id}`,
    type: 'yes_no_na',
    required: true,
    order: 0,
    referenceImageIds: [],
    ...overrides,
  };
}

/** `questionsBySectionTitle` defaults to four required questions and an optional one. */
export function buildTemplate(
  overrides: Partial<TemplateRecord> = {},
  questionsBySectionTitle: Record<string, QuestionRecord[]> = {
    Casing: [
      buildQuestion('doors', { text: 'Doors seal', referenceImageIds: ['image-1'] }),
      buildQuestion('filters', { text: 'Filters are clean' }),
    ],
    Fans: [
      buildQuestion('guard', { text: 'Belt guard is fitted' }),
      buildQuestion('amps', { text: 'Record the motor amps', type: 'text' }),
      buildQuestion('spare', { text: 'Spare belt is on site', required: false }),
    ],
  },
): TemplateRecord {
  return {
    id: 'template-1',
    version: 1,
    title: 'Pre-start checks',
    kind: 'checklist',
    equipmentType: 'Air handlers',
    sections: Object.entries(questionsBySectionTitle).map(([title, questions], sectionIndex) => ({
      id: `section-${sectionIndex + 1}`,
      title,
      order: sectionIndex,
      questions: questions.map((question, order) => ({ ...question, order })),
    })),
    ...overrides,
  };
}

export function buildReferenceImage(id: string, bytes: Uint8Array): ReferenceImageRecord {
  return {
    id,
    remotePath: `/reference-images/${id}`,
    sizeBytes: bytes.length,
    sha256: hash('sha256', bytes),
    mediaType: 'image/jpeg',
  };
}

export function buildChecklist(overrides: Partial<ChecklistRecord> = {}): ChecklistRecord {
  return {
    id: 'checklist-1',
    projectId: 'project-1',
    equipmentId: 'equipment-1',
    templateId: 'template-1',
    templateVersion: 1,
    status: 'open',
    submittedBy: null,
    submittedAtLocal: null,
    recordedAtServer: null,
    deleted: false,
    ...overrides,
  };
}

export function buildEmptyAnswer(checklistId: string, questionId: string): AnswerRecord {
  return {
    id: `${checklistId}-${questionId}`,
    checklistId,
    questionId,
    value: null,
    answeredBy: null,
    capturedAt: null,
    receivedAt: null,
    valueRevisionId: null,
    replacedRevision: null,
    note: null,
    noteAuthorId: null,
    noteCapturedAt: null,
    noteRevisionId: null,
  };
}
