import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const REPORT = { code: 'push_failed', attributes: { itemId: 'item-1' } };
const FRAME = '    at pushOutbox (address at index.bundle:1:4821)';
const crashlyticsHandler = jest.fn();

/** Like the library, installs a global handler when the Crashlytics instance is created. */
function createConfiguredReporter({ isCrashlyticsCollectionEnabled = true } = {}) {
  getCrashlytics.mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return { isCrashlyticsCollectionEnabled };
  });
  return createCrashReporter({ isFirebaseConfigured: true });
}

function throwUncaught(value) {
  ErrorUtils.getGlobalHandler()(value, true);
  const [error, isFatal] = crashlyticsHandler.mock.lastCall;
  return { error, isFatal };
}

beforeEach(() => {
  jest.resetAllMocks();
});

test('Crashlytics is not started without the Firebase files', () => {
  createCrashReporter({ isFirebaseConfigured: false }).reportError(REPORT);

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('a report is recorded with its code and attributes', () => {
  createConfiguredReporter().reportError(REPORT);

  const [, error] = recordError.mock.lastCall;
  expect(error.message).toBe('push_failed itemId=item-1');
});

test('a report is recorded with its own stack frames', () => {
  createConfiguredReporter().reportError({ ...REPORT, stack: FRAME });

  const [, error] = recordError.mock.lastCall;
  expect(error.stack).toBe(`Error: push_failed\n${FRAME}`);
});

test.each([
  ['an error', new Error('cannot save "leaking valve"')],
  ['a message that resembles a stack frame', new Error('note:\n    at leaking valve (AHU:1:2)')],
  ['a thrown string', 'leaking valve'],
])('the text of %s does not reach Crashlytics', (_description, value) => {
  createConfiguredReporter();

  const { error } = throwUncaught(value);

  expect(`${error.message}\n${error.stack}`).not.toContain('leaking valve');
});

test('an uncaught error keeps its stack frames', () => {
  createConfiguredReporter();

  const { error } = throwUncaught(new Error('unexpected'));

  expect(error.stack).toContain('crashReporter.test.ts');
});

test('a fatal error stays fatal', () => {
  createConfiguredReporter();

  expect(throwUncaught(new Error('unexpected')).isFatal).toBe(true);
});

test('an uncaught error keeps its message while collection is off', () => {
  createConfiguredReporter({ isCrashlyticsCollectionEnabled: false });

  expect(throwUncaught(new Error('unexpected')).error.message).toBe('unexpected');
});
