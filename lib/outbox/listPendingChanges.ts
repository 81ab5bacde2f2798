import { CHECKLIST_TABLES_SQL } from '@/lib/checklists/checklistSummaries';
import { getSections, listQuestions, type Question } from '@/lib/checklists/sections';
import type { Queryable } from '@/lib/database/Database';
import { type Photo, selectPhotos } from '@/lib/photos/photoRows';

/** What one checklist still has to send. */
export interface PendingChanges {
  checklistId: string;
  equipmentTag: string;
  title: string;
  /** Values and notes. */
  answerCount: number;
  /** Added and deleted photos. */
  photoCount: number;
  hasSubmit: boolean;
  /** The server failed on one item, which blocks the checklist's later items. */
  hasServerError: boolean;
  uploads: { photo: Photo; question: Question }[];
}

type PendingRow = Omit<PendingChanges, 'hasSubmit' | 'hasServerError' | 'uploads'> & {
  hasSubmit: number;
  hasServerError: number;
};

export async function listPendingChanges(database: Queryable): Promise<PendingChanges[]> {
  const rows = await database.query<PendingRow>(
    `SELECT checklistId, equipment.tag AS equipmentTag, templates.title,
       count(DISTINCT changeKey) FILTER (WHERE outbox.kind = 'answer_upsert') AS answerCount,
       count(DISTINCT changeKey) FILTER (WHERE outbox.kind IN ('photo_meta', 'photo_delete'))
         AS photoCount,
       max(outbox.kind = 'submit') AS hasSubmit,
       max(errorCode IS NOT NULL) AS hasServerError
     FROM ${CHECKLIST_TABLES_SQL} JOIN outbox ON outbox.checklistId = checklists.id
     WHERE outbox.state = 'pending'
     GROUP BY checklistId ORDER BY min(sequence)`,
  );
  return Promise.all(
    rows.map(async (row) => ({
      ...row,
      hasSubmit: Boolean(row.hasSubmit),
      hasServerError: Boolean(row.hasServerError),
      uploads: row.photoCount > 0 ? await listUploads(database, row.checklistId) : [],
    })),
  );
}

async function listUploads(
  database: Queryable,
  checklistId: string,
): Promise<PendingChanges['uploads']> {
  const photos = await selectPhotos(database, 'photos.checklistId = ? AND remotePath IS NULL', [
    checklistId,
  ]);
  return listQuestions(await getSections(database, checklistId)).flatMap((question) =>
    photos
      .filter((photo) => photo.questionId === question.id && photo.rejectReason === null)
      .map((photo) => ({ photo, question })),
  );
}
