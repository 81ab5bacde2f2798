import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { pressButton } from './actions';
import { renderApp } from './renderApp';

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
