import { getAnswers } from '@/lib/answers/answerRows';
import { saveAnswer } from '@/lib/answers/saveAnswer';
import { getSubmitReview, submitChecklist } from '@/lib/checklists/submitChecklist';
import { selectOutboxItems } from '@/lib/outbox/outboxItems';
import { addPhoto } from '@/lib/photos/editPhotos';
import { selectPhotos } from '@/lib/photos/photoRows';
import { getSyncCounts, getSyncStatus } from '@/lib/sync/syncStatus';

import { buildJpegBytes } from '../fakeServer/records';

export const CHECKLIST_ID = 'checklist-1';

export function saveValue(session, questionId, content, checklistId = CHECKLIST_ID) {
  return saveAnswer(session, { checklistId, questionId, field: 'value', content });
}

export function saveNote(session, questionId, content, checklistId = CHECKLIST_ID) {
  return saveAnswer(session, { checklistId, questionId, field: 'note', content });
}

export async function getAnswer(session, questionId, checklistId = CHECKLIST_ID) {
  return (await getAnswers(session.database, checklistId))[questionId];
}

export async function answerRequiredQuestions(session, checklistId = CHECKLIST_ID) {
  const { missingQuestions } = await getSubmitReview(session.database, checklistId);
  for (const { id, type } of missingQuestions) {
    await saveValue(session, id, type === 'text' ? '12.4 A' : 'yes', checklistId);
  }
}

export async function submitCurrentAnswers(session, checklistId = CHECKLIST_ID) {
  const { answers } = await getSubmitReview(session.database, checklistId);
  await submitChecklist(session, checklistId, answers);
}

export async function completeAndSubmit(session, checklistId = CHECKLIST_ID) {
  await answerRequiredQuestions(session, checklistId);
  await submitCurrentAnswers(session, checklistId);
}

export async function attachPhoto(
  session,
  questionId,
  checklistId = CHECKLIST_ID,
  bytes = buildJpegBytes(),
) {
  const temporaryUri = session.device.createTemporaryFile(bytes);
  return getPhoto(session, await addPhoto(session, { checklistId, questionId }, temporaryUri));
}

export async function getPhoto(session, photoId) {
  return (await selectPhotos(session.database, 'id = ?', [photoId]))[0];
}

export function listOutboxItems(session) {
  return selectOutboxItems(session.database, 'true');
}

export async function readSyncStatus(session) {
  return getSyncStatus(await getSyncCounts(session.database));
}

/** Runs a sync, its uploads, and the syncs that those trigger. */
export async function syncUntilIdle(session) {
  await session.sync.syncNow();
  await session.sync.waitUntilIdle();
}
