import { screen, userEvent } from '@testing-library/react-native';

import { saveAnswer } from '@/lib/answers/saveAnswer';
import { SIGN_IN_CODE } from '@/tests/support/fakeServer/fakeServer';
import { USER } from '@/tests/support/fakeServer/records';

import type { RenderedApp } from './renderApp';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Replaces the text of the field that has `label`. */
export async function fillField(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function requestCode(email = USER.email) {
  await fillField('Work email', email);
  await pressButton('Email me a code');
}

export async function submitCode(code = SIGN_IN_CODE) {
  await fillField('Sign-in code', code);
  await pressButton('Sign in');
}

export async function signIn(email = USER.email) {
  await requestCode(email);
  await submitCode();
}

/** Saves through lib/, without opening the checklist. */
export function saveYesAnswers(
  app: RenderedApp,
  questionIds: string[],
  checklistId = 'checklist-1',
) {
  return app.runWithSession(async (session) => {
    for (const questionId of questionIds) {
      await saveAnswer(session, { checklistId, questionId, field: 'value', content: 'yes' });
    }
  });
}
