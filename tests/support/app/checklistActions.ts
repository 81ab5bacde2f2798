import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { selectOutboxItems } from '@/lib/outbox/outboxItems';
import { createFakeServerWithProject } from '@/tests/support/fakeServer/fakeServer';
import { buildQuestion, buildTemplate } from '@/tests/support/fakeServer/records';

import { pressButton } from './actions';
import { renderApp, type RenderedApp } from './renderApp';

export const NEWER_ANSWER = { code: 'newer_answer', reason: 'Newer answer by another team member' };
export const ANSWERS_CHANGED = {
  code: 'answers_changed',
  reason: 'Answers changed before your sign-off was recorded',
};

/** The teammate's values for the default template's required questions. */
export const COMPLETE_ANSWERS = { doors: 'yes', filters: 'yes', guard: 'na', amps: '12.4 A' };

export function createServerWithAnswers(valuesByQuestionId: Record<string, string>) {
  const server = createFakeServerWithProject();
  for (const [questionId, content] of Object.entries(valuesByQuestionId)) {
    server.addAnswer({ questionId, content });
  }
  return server;
}

/** The template has one section with the questions q1 to q`questionCount`. */
export function createServerWithQuestions(questionCount: number, overrides = {}) {
  const questions = range(questionCount).map((index) => buildQuestion(`q${index + 1}`, overrides));
  return createFakeServerWithProject(buildTemplate({}, { Checks: questions }));
}

/** Launches the app and opens checklist-1. */
export async function renderChecklist({ params = {}, ...options } = {}) {
  const app = await renderApp(options);
  await app.navigate('Checklist', { checklistId: 'checklist-1', ...params });
  await screen.findAllByTestId(/^question-\d/);
  return app;
}

export function withinQuestion(number: string) {
  return within(screen.getByTestId(`question-${number}`));
}

export function getChoice(number: string, name: string) {
  return withinQuestion(number).getByRole('radio', { name });
}

/** Resolves after the commit. */
export async function selectChoice(number: string, name: string) {
  await userEvent.press(getChoice(number, name));
  await waitFor(() => expect(getChoice(number, name)).toBeChecked());
}

/** Leaves the field focused and its draft unsaved. */
export async function typeDraft(label: string, text: string) {
  await fireEvent(screen.getByLabelText(label), 'focus');
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

export function scrollQuestionList(offset: number) {
  return fireEvent.scroll(screen.getByTestId('question-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: 20_000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}

/** Resolves once the button's GuardedFooter accepts touches. */
export async function findGuardedButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await waitFor(() => expect(button.parent).toHaveStyle({ pointerEvents: 'auto' }));
  return button;
}

export async function pressGuardedButton(name: string) {
  await userEvent.press(await findGuardedButton(name));
}

/** Goes from a complete checklist to its receipt. */
export async function confirmSubmit() {
  await pressButton('Submit');
  await pressGuardedButton('Sign off and submit');
  await screen.findByRole('heading', { name: 'Signed off' });
}

/** Presses twice with no render in between. */
export function pressTwice(element) {
  const event = { persist: () => {}, nativeEvent: {} };
  return act(() => {
    element.props.onClick(event);
    element.props.onClick(event);
  });
}

export function listOutboxItems(app: RenderedApp) {
  return app.runWithSession(({ database }) => selectOutboxItems(database, 'true'));
}

/** Makes SQLite report a full disk for each new outbox item. Returns a function that frees space. */
export async function fillDisk(app: RenderedApp) {
  await app.runWithSession(async ({ database }) => {
    // Without the trigger, a small row would still fit in the free space of an existing page.
    await database.query('CREATE TABLE padding (bytes BLOB)');
    await database.query(`CREATE TRIGGER pad_outbox AFTER INSERT ON outbox
      BEGIN INSERT INTO padding VALUES (zeroblob(100000)); END`);
    await database.query('PRAGMA max_page_count = 1');
  });
  return () =>
    app.runWithSession(({ database }) => database.query('PRAGMA max_page_count = 1000000'));
}
