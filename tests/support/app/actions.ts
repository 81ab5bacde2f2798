import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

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

/** Presses twice with no render in between. */
export function pressTwice(element) {
  const event = { persist: () => {}, nativeEvent: {} };
  return act(() => {
    element.props.onClick(event);
    element.props.onClick(event);
  });
}

export function waitForRoute(app: RenderedApp, name: string) {
  return waitFor(() => expect(app.getCurrentRoute().name).toBe(name));
}
