import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { listPhotos } from '@/lib/photos/photoRows';
import { listFiles } from '@/tests/support/device/nodeFileStore';

import { pressButton } from './actions';
import { renderApp, type RenderedApp } from './renderApp';

export const DOORS_QUESTION = { checklistId: 'checklist-1', questionId: 'doors' };

export async function renderCamera(options?) {
  const app = await renderApp(options);
  await app.navigate('Camera', DOORS_QUESTION);
  return app;
}

export async function takePhoto() {
  await screen.findByRole('button', { name: 'Take photo', disabled: false });
  await pressButton('Take photo');
}

export function listStoredPhotos(app: RenderedApp) {
  return app.runWithSession(({ database }) => listPhotos(database, DOORS_QUESTION.checklistId));
}

export function listTemporaryFiles(app: RenderedApp) {
  return listFiles(app.device.cacheDirectory);
}

export function waitForRoute(app: RenderedApp, name: string) {
  return waitFor(() => expect(app.getCurrentRoute().name).toBe(name));
}

/** Makes each SQL statement that matches `pattern` throw. */
export function failStatements(app: RenderedApp, pattern: RegExp) {
  app.device.beforeStatement = (sql) => {
    if (pattern.test(sql)) throw new Error('database or disk is full');
  };
}

/** Runs a whole gesture, which is activated with `startEvent` and ends with `endEvent`. */
export function fireGesture(testId: string, startEvent: object, endEvent = startEvent) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.ACTIVE, ...startEvent },
      { state: State.ACTIVE, ...endEvent },
      { state: State.END, ...endEvent },
    ]),
  );
}
