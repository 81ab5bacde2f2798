import { screen } from '@testing-library/react-native';

import { saveAnswer } from '@/lib/answers/saveAnswer';
import { getSubmitReview, submitChecklist } from '@/lib/checklists/submitChecklist';
import { addPhoto } from '@/lib/photos/editPhotos';
import { buildJpegBytes } from '@/tests/support/fakeServer/records';

import { saveYesAnswers } from './actions';
import { renderApp, type RenderedApp } from './renderApp';

const FIRST_QUESTION = { checklistId: 'checklist-1', questionId: 'doors' };

export async function renderSyncScreen(options?) {
  const app = await renderApp(options);
  await app.navigate('Tabs', { screen: 'Sync' });
  return app;
}

export function waitForStatus(name: string) {
  return screen.findByRole('heading', { name });
}

export function getActionLabels(): string[] {
  return screen
    .getAllByText(/^(Use mine|Keep theirs|Retry|Dismiss|Copy to a new answer|Remove photo)$/)
    .map((label) => label.props.children);
}

export function saveFirstAnswer(app: RenderedApp, content: string, field = 'value') {
  return app.runWithSession((session) =>
    saveAnswer(session, { ...FIRST_QUESTION, field, content }),
  );
}

/** Attaches an 820 KB photo to the first question, and returns its id. */
export function attachPhoto(app: RenderedApp) {
  const temporaryUri = app.device.createTemporaryFile(buildJpegBytes(820_000));
  return app.runWithSession((session) => addPhoto(session, FIRST_QUESTION, temporaryUri));
}

export function answerRequiredQuestions(app: RenderedApp) {
  return saveYesAnswers(app, ['doors', 'filters', 'guard', 'amps']);
}

export function submitFirstChecklist(app: RenderedApp) {
  return app.runWithSession(async (session) => {
    const { answers } = await getSubmitReview(session.database, 'checklist-1');
    await submitChecklist(session, 'checklist-1', answers);
  });
}
