import { sum } from 'es-toolkit';

import type { RowCounts } from '@/lib/api/types';
import { type Queryable, queryOne } from '@/lib/database/Database';

export interface StageProgress {
  doneCount: number;
  totalCount: number;
  isComplete: boolean;
}

export interface FirstSyncProgress {
  /** From 0 to 1. */
  fraction: number;
  projects: StageProgress;
  /** Complete once the checklists' answers have been pulled too. */
  checklists: StageProgress;
  referenceImages: StageProgress;
}

interface CountsRow {
  remainingRowCounts: string | null;
  pulledRowCount: number;
  projectCount: number;
  checklistCount: number;
  imageCount: number;
  downloadedImageCount: number;
}

// In the overall fraction, one image download weighs as much as this many rows.
const ROWS_PER_IMAGE = 200;

/** Derives progress from stored rows, so it survives a restart. Null before the first page. */
export async function getFirstSyncProgress(database: Queryable): Promise<FirstSyncProgress | null> {
  const counts = await queryOne<CountsRow>(
    database,
    `SELECT remainingRowCounts, pulledRowCount,
       (SELECT count(*) FROM projects) AS projectCount,
       (SELECT count(*) FROM checklists) AS checklistCount,
       (SELECT count(*) FROM reference_images) AS imageCount,
       (SELECT count(localUri) FROM reference_images) AS downloadedImageCount
     FROM pull_state`,
  );
  if (counts.remainingRowCounts === null) return null;

  const remaining: RowCounts = JSON.parse(counts.remainingRowCounts);
  const remainingRowCount = sum(Object.values(remaining));
  const remainingImageCount =
    remaining.referenceImages + counts.imageCount - counts.downloadedImageCount;
  const doneWeight = counts.pulledRowCount + counts.downloadedImageCount * ROWS_PER_IMAGE;
  const remainingWeight = remainingRowCount + remainingImageCount * ROWS_PER_IMAGE;
  return {
    fraction: remainingWeight === 0 ? 1 : doneWeight / (doneWeight + remainingWeight),
    projects: createStage(counts.projectCount, remaining.projects),
    checklists: {
      ...createStage(counts.checklistCount, remaining.checklists),
      isComplete: remainingRowCount === 0,
    },
    referenceImages: createStage(counts.downloadedImageCount, remainingImageCount),
  };
}

function createStage(doneCount: number, remainingCount: number): StageProgress {
  return { doneCount, totalCount: doneCount + remainingCount, isComplete: remainingCount === 0 };
}
