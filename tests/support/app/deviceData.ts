// Reads and edits a rendered app's data through lib/, without using its screens.
import { saveAnswer } from '@/lib/answers/saveAnswer';
import { selectOutboxItems } from '@/lib/outbox/outboxItems';
import { addPhoto } from '@/lib/photos/editPhotos';
import { listPhotos } from '@/lib/photos/photoRows';
import { listFiles } from '@/tests/support/device/nodeFileStore';
import { buildJpegBytes } from '@/tests/support/fakeServer/records';
import {
  CHECKLIST_ID,
  saveValue,
  submitCurrentAnswers,
} from '@/tests/support/session/sessionActions';

import type { RenderedApp } from './renderApp';

export const DOORS_QUESTION = { checklistId: CHECKLIST_ID, questionId: 'doors' };

export function saveFirstAnswer(app: RenderedApp, content: string, field = 'value') {
  return app.runWithSession((session) =>
    saveAnswer(session, { ...DOORS_QUESTION, field, content }),
  );
}

export function saveYesAnswers(
  app: RenderedApp,
  questionIds: string[],
  checklistId = CHECKLIST_ID,
) {
  return app.runWithSession(async (session) => {
    for (const questionId of questionIds) await saveValue(session, questionId, 'yes', checklistId);
  });
}

export function answerRequiredQuestions(app: RenderedApp) {
  return saveYesAnswers(app, ['doors', 'filters', 'guard', 'amps']);
}

/** Attaches an 820 KB photo to the first question, and returns its id. */
export function attachPhoto(app: RenderedApp) {
  const temporaryUri = app.device.createTemporaryFile(buildJpegBytes(820_000));
  return app.runWithSession((session) => addPhoto(session, DOORS_QUESTION, temporaryUri));
}

export function submitFirstChecklist(app: RenderedApp) {
  return app.runWithSession(submitCurrentAnswers);
}

export function listOutboxItems(app: RenderedApp) {
  return app.runWithSession(({ database }) => selectOutboxItems(database, 'true'));
}

export function listStoredPhotos(app: RenderedApp) {
  return app.runWithSession(({ database }) => listPhotos(database, DOORS_QUESTION.checklistId));
}

export function listTemporaryFiles(app: RenderedApp) {
  return listFiles(app.device.cacheDirectory);
}
