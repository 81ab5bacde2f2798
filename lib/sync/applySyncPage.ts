import { sumBy } from 'es-toolkit';

import type { ChecklistRecord, RowCounts, SyncPage, TemplateRecord } from '@/lib/api/types';
import { recountProgress } from '@/lib/checklists/progress';
import type { Queryable } from '@/lib/database/Database';
import { upsertRows } from '@/lib/database/upsertRows';
import {
  deleteChecklists,
  removeInaccessibleData,
  removePartlyPulledProjects,
} from '@/lib/projects/removeInaccessibleData';

import { applyRecords } from './applyRecords';
import {
  EQUIPMENT,
  PROJECTS,
  QUESTIONS,
  REFERENCE_IMAGES,
  SECTIONS,
  TEMPLATES,
  USERS,
} from './upsertTargets';

/** Stores a page together with its cursor. Returns the ids of the affected checklists. */
export async function applySyncPage(
  transaction: Queryable,
  page: SyncPage,
  currentTime: Date,
): Promise<string[]> {
  await upsertRows(transaction, USERS, page.users);
  await upsertRows(transaction, PROJECTS, page.projects);
  await upsertRows(transaction, EQUIPMENT, page.equipment);
  await upsertRows(transaction, REFERENCE_IMAGES, page.referenceImages);
  await storeTemplates(transaction, page.templates);
  const unknownDeletedIds = await findUnknownDeletedIds(transaction, page.checklists);
  const checklistIds = await applyRecords(transaction, page);
  await removePartlyPulledProjects(transaction, page.projectIds);
  await storePullState(transaction, page, currentTime);

  // The user never saw these checklists, so they are removed without a notice.
  await deleteChecklists(transaction, 'id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(unknownDeletedIds),
  ]);
  await removeInaccessibleData(transaction);
  return checklistIds;
}

/** Also counts the progress of the checklists that arrived before their template. */
async function storeTemplates(transaction: Queryable, templates: TemplateRecord[]): Promise<void> {
  if (templates.length === 0) return;
  const sections = templates.flatMap(({ id, version, sections }) =>
    sections.map((section) => ({ ...section, templateId: id, templateVersion: version })),
  );
  const questions = sections.flatMap(({ id, templateId, templateVersion, questions }) =>
    questions.map((question) => ({ ...question, sectionId: id, templateId, templateVersion })),
  );
  const checklists = await transaction.query<{ id: string }>(
    `SELECT id FROM checklists WHERE NOT EXISTS (
       SELECT 1 FROM templates WHERE id = templateId AND version = templateVersion)`,
  );
  await upsertRows(
    transaction,
    TEMPLATES,
    templates.map((template) => ({ ...template, requiredCount: countRequiredQuestions(template) })),
  );
  await upsertRows(transaction, SECTIONS, sections);
  await upsertRows(transaction, QUESTIONS, questions);
  await recountProgress(
    transaction,
    checklists.map(({ id }) => id),
  );
}

function countRequiredQuestions({ sections }: TemplateRecord): number {
  return sections.flatMap((section) => section.questions).filter(({ required }) => required).length;
}

async function findUnknownDeletedIds(
  transaction: Queryable,
  checklists: ChecklistRecord[],
): Promise<string[]> {
  const rows = await transaction.query<{ value: string }>(
    'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT id FROM checklists)',
    [JSON.stringify(checklists.filter(({ deleted }) => deleted).map(({ id }) => id))],
  );
  return rows.map(({ value }) => value);
}

async function storePullState(
  transaction: Queryable,
  page: SyncPage,
  currentTime: Date,
): Promise<void> {
  const countedTables = Object.keys(page.remainingRowCounts) as (keyof RowCounts)[];
  await transaction.query(
    `UPDATE pull_state SET cursor = ?, projectIds = ?, remainingRowCounts = ?,
       pulledRowCount = pulledRowCount + ?, lastSyncAt = coalesce(?, lastSyncAt)`,
    [
      page.cursor,
      JSON.stringify(page.projectIds),
      JSON.stringify(page.remainingRowCounts),
      sumBy(countedTables, (table) => page[table].length),
      page.hasMore ? null : currentTime.toISOString(),
    ],
  );
}
