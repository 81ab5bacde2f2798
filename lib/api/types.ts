import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type Account = Schemas['AccountRecord'];
export type SignInResponse = Schemas['SignInResponse'];

export type SyncPage = Schemas['SyncPage'];
export type RowCounts = Schemas['RowCounts'];
export type UserRecord = Schemas['UserRecord'];
export type ProjectRecord = Schemas['ProjectRecord'];
export type EquipmentRecord = Schemas['EquipmentRecord'];
export type TemplateRecord = Schemas['TemplateRecord'];
export type SectionRecord = Schemas['SectionRecord'];
export type QuestionRecord = Schemas['QuestionRecord'];
export type ReferenceImageRecord = Schemas['ReferenceImageRecord'];
export type ChecklistRecord = Schemas['ChecklistRecord'];
export type AnswerRecord = Schemas['AnswerRecord'];
export type PhotoRecord = Schemas['PhotoRecord'];

export type AnswerUpsertItem = Schemas['AnswerUpsertItem'];
export type SubmittedAnswer = Schemas['SubmittedAnswer'];
export type OutboxRequest =
  AnswerUpsertItem | Schemas['PhotoMetaItem'] | Schemas['PhotoDeleteItem'] | Schemas['SubmitItem'];
type OutboxRejection = Schemas['OutboxRejection'];
export type OutboxResult = Schemas['OutboxAcceptance'] | OutboxRejection;
export type Rejection = Pick<OutboxRejection, 'reason'> & { code: string };
