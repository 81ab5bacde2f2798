import { getAnswers } from '@/lib/answers/answerRows';
import { saveAnswer } from '@/lib/answers/saveAnswer';
import { getSubmitReview, submitChecklist } from '@/lib/checklists/submitChecklist';
import { selectOutboxItems } from '@/lib/outbox/outboxItems';
import { addPhoto } from '@/lib/photos/editPhotos';
import { selectPhotos } from '@/lib/photos/photoRows';
import type { UserSession } from '@/lib/session/UserSession';
import { getSyncCounts, getSyncStatus } from '@/lib/sync/syncStatus';
import type { FakeDevice } from '@/tests/support/device/fakeDevice';

import { buildJpegBytes } from '../fakeServer/records';

export const CHECKLIST_ID = 'checklist-1';

export function saveValue(
  session: UserSession,
  questionId: string,
  content: string | null,
  checklistId = CHECKLIST_ID,
) {
  return saveAnswer(session, { checklistId, questionId, field: 'value', content });
}

export function saveNote(
  session: UserSession,
  questionId: string,
  content: string | null,
  checklistId = CHECKLIST_ID,
) {
  return saveAnswer(session, { checklistId, questionId, field: 'note', content });
}

export async function getAnswer(
  session: UserSession,
  questionId: string,
  checklistId = CHECKLIST_ID,
) {
  return (await getAnswers(session.database, checklistId))[questionId];
}

export async function answerRequiredQuestions(session: UserSession, checklistId = CHECKLIST_ID) {
  const { missingQuestions } = await getSubmitReview(session.database, checklistId);
  for (const { id, type } of missingQuestions) {
    await saveValue(session, id, type === 'text' ? '12.4 A' : 'yes', checklistId);
  }
}

export async function submitCurrentAnswers(session: UserSession, checklistId = CHECKLIST_ID) {
  const { answers } = await getSubmitReview(session.database, checklistId);
  await submitChecklist(session, checklistId, answers);
}

export async function completeAndSubmit(session: UserSession, checklistId = CHECKLIST_ID) {
  await answerRequiredQuestions(session, checklistId);
  await submitCurrentAnswers(session, checklistId);
}

export async function attachPhoto(
  session: UserSession & { device: FakeDevice },
  questionId: string,
  checklistId = CHECKLIST_ID,
  bytes = buildJpegBytes(),
) {
  const temporaryUri = session.device.createTemporaryFile(bytes);
  return getPhoto(session, await addPhoto(session, { checklistId, questionId }, temporaryUri));
}

export async function getPhoto(session: UserSession, photoId: string) {
  return (await selectPhotos(session.database, 'id = ?', [photoId]))[0];
}

export function listOutboxItems(session: UserSession) {
  return selectOutboxItems(session.database, 'true');
}

export async function readSyncStatus(session: UserSession) {
  return getSyncStatus(await getSyncCounts(session.database));
}

/** Runs a sync, its uploads, and the syncs that those trigger. */
export async function syncUntilIdle(session: UserSession) {
  await session.sync.syncNow();
  await session.sync.waitUntilIdle();
}
