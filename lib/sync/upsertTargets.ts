import { difference } from 'es-toolkit';

import { CONTENT_COLUMNS } from '@/lib/answers/answerColumns';
import type {
  AnswerRecord,
  ChecklistRecord,
  EquipmentRecord,
  PhotoRecord,
  ProjectRecord,
  QuestionRecord,
  ReferenceImageRecord,
  SectionRecord,
  TemplateRecord,
  UserRecord,
} from '@/lib/api/types';
import type { UpsertTarget } from '@/lib/database/upsertRows';

interface TemplateKey {
  templateId: string;
  templateVersion: number;
}

export const USERS: UpsertTarget<UserRecord> = {
  table: 'users',
  keyColumns: ['id'],
  valueColumns: ['displayName'],
};

export const PROJECTS: UpsertTarget<ProjectRecord> = {
  table: 'projects',
  keyColumns: ['id'],
  valueColumns: ['name', 'site', 'memberIds', 'updatedAt'],
};

export const EQUIPMENT: UpsertTarget<EquipmentRecord> = {
  table: 'equipment',
  keyColumns: ['id'],
  valueColumns: ['projectId', 'tag', 'name', 'equipmentType', 'location'],
};

export const TEMPLATES: UpsertTarget<TemplateRecord & { requiredCount: number }> = {
  table: 'templates',
  keyColumns: ['id', 'version'],
  valueColumns: ['title', 'kind', 'equipmentType', 'requiredCount'],
};

export const SECTIONS: UpsertTarget<SectionRecord & TemplateKey> = {
  table: 'sections',
  keyColumns: ['templateId', 'templateVersion', 'id'],
  valueColumns: ['title', 'order'],
};

export const QUESTIONS: UpsertTarget<QuestionRecord & TemplateKey & { sectionId: string }> = {
  table: 'questions',
  keyColumns: ['templateId', 'templateVersion', 'id'],
  valueColumns: ['sectionId', 'text', 'type', 'required', 'order', 'referenceImageIds'],
};

export const REFERENCE_IMAGES: UpsertTarget<ReferenceImageRecord> = {
  table: 'reference_images',
  keyColumns: ['id'],
  valueColumns: ['remotePath', 'sha256', 'mediaType'],
};

export const CHECKLISTS: UpsertTarget<ChecklistRecord> = {
  table: 'checklists',
  keyColumns: ['id'],
  valueColumns: [
    'projectId',
    'equipmentId',
    'templateId',
    'templateVersion',
    'status',
    'submittedBy',
    'submittedAtLocal',
    'recordedAtServer',
    'deleted',
  ],
};

const LOCAL_ANSWER_COLUMNS = ['syncState', 'rejectReason', 'serverContent'];

export const ANSWERS: UpsertTarget<AnswerRecord> = {
  table: 'answers',
  keyColumns: ['checklistId', 'questionId'],
  valueColumns: ['id', ...CONTENT_COLUMNS],
  resetColumns: LOCAL_ANSWER_COLUMNS,
};

const NOTE_AND_CONFLICT_COLUMNS: (keyof AnswerRecord)[] = [
  'note',
  'noteAuthorId',
  'noteCapturedAt',
  'noteRevisionId',
  'replacedRevision',
];

/** Most answers have no note or conflict, and a pull costs time for each column it decodes. */
export const VALUE_ONLY_ANSWERS: UpsertTarget<AnswerRecord> = {
  ...ANSWERS,
  valueColumns: difference(ANSWERS.valueColumns, NOTE_AND_CONFLICT_COLUMNS),
  resetColumns: [...LOCAL_ANSWER_COLUMNS, ...NOTE_AND_CONFLICT_COLUMNS],
};

export const PHOTOS: UpsertTarget<PhotoRecord> = {
  table: 'photos',
  keyColumns: ['id'],
  valueColumns: [
    'checklistId',
    'questionId',
    'remotePath',
    'sizeBytes',
    'sha256',
    'takenBy',
    'capturedAt',
  ],
  resetColumns: ['uploadState'],
};
