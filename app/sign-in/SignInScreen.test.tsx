import { act, screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/lib/api/timeout';
import {
  fillField,
  pressButton,
  requestCode,
  signIn,
  submitCode,
} from '@/tests/support/app/actions';
import { renderApp } from '@/tests/support/app/renderApp';
import { USER } from '@/tests/support/fakeServer/records';

const OFFLINE_TITLE = 'Connect to sign in for the first time';
const WRONG_CODE_ERROR = 'That code is wrong or has expired.';
const RATE_LIMITED = { status: 429, body: { code: 'rate_limited', reason: 'limit exceeded' } };

function renderSignIn(options = {}) {
  return renderApp({ isSignedIn: false, ...options });
}

function getCodeRequestBodies(app) {
  return app.server.requests.filter(({ path }) => path === '/auth/code').map(({ body }) => body);
}

afterEach(() => jest.useRealTimers());

test('a correct code leads to the synced projects', async () => {
  await renderSignIn();

  await signIn();

  expect(await screen.findByText('Harbor Clinic')).toBeOnTheScreen();
  expect(screen.getByText('All synced')).toBeOnTheScreen();
});

describe('email step', () => {
  test('requests the code for the normalized address', async () => {
    const app = await renderSignIn();

    await requestCode(' Ada@Example.com ');

    await screen.findByText('Check your email');
    expect(getCodeRequestBodies(app)).toEqual([{ email: 'ada@example.com' }]);
  });

  test('rejects a malformed address without a request', async () => {
    const app = await renderSignIn();

    await requestCode('ada@example');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter an email address/);
    expect(app.server.requests).toEqual([]);
  });

  test('is busy while the request is in flight', async () => {
    const app = await renderSignIn();
    const response = Promise.withResolvers();
    app.server.interceptRequest = () => response.promise;

    await requestCode();

    expect(
      await screen.findByRole('button', { name: 'Email me a code', busy: true }),
    ).toBeDisabled();
    response.resolve(undefined);
  });

  test('asks for a connection while offline', async () => {
    await renderSignIn({ isOnline: false });

    expect(await screen.findByText(OFFLINE_TITLE)).toBeOnTheScreen();
  });

  test('removes the offline message on reconnect', async () => {
    const app = await renderSignIn({ isOnline: false });
    await requestCode();

    await app.setOnline(true);

    expect(screen.queryByText(OFFLINE_TITLE)).toBeNull();
  });

  test('offers Try again after a timeout', async () => {
    const app = await renderSignIn();
    app.server.interceptRequest = () => new Promise(() => {});
    await fillField('Work email', USER.email);
    jest.useFakeTimers();

    await pressButton('Email me a code');
    await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS));

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  test('explains a server error and keeps the address', async () => {
    const app = await renderSignIn();
    app.server.interceptRequest = () => ({ status: 500, body: 'Internal Server Error' });

    await requestCode();

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.getByLabelText('Work email')).toHaveDisplayValue(USER.email);
  });

  test('accepts an earlier code while rate limited', async () => {
    const app = await renderSignIn();
    app.server.interceptRequest = ({ path }) => path === '/auth/code' && RATE_LIMITED;
    await requestCode();
    await screen.findByText('Too many attempts');

    await pressButton('I have a code');
    await submitCode();

    expect(await screen.findByText('Harbor Clinic')).toBeOnTheScreen();
  });
});

describe('code step', () => {
  async function renderCodeStep() {
    const app = await renderSignIn();
    await requestCode();
    await screen.findByText('Check your email');
    return app;
  }

  test('shows a wrong code inline and keeps it', async () => {
    await renderCodeStep();

    await submitCode('00000000');

    expect(await screen.findByText(WRONG_CODE_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('00000000');
  });

  test('removes the error when the code is edited', async () => {
    await renderCodeStep();
    await submitCode('00000000');
    await screen.findByText(WRONG_CODE_ERROR);

    await fillField('Sign-in code', '0000000');

    expect(screen.queryByText(WRONG_CODE_ERROR)).toBeNull();
  });

  test('asks for the missing digits of a short code', async () => {
    await renderCodeStep();

    await submitCode('1234');

    expect(screen.getByText('Enter all 8 digits.')).toBeOnTheScreen();
  });

  test('sends a new code', async () => {
    const app = await renderCodeStep();

    await pressButton('Send a new code');

    expect(await screen.findByText('We sent a new code.')).toBeOnTheScreen();
    expect(getCodeRequestBodies(app)).toHaveLength(2);
  });

  test('returns to the typed address on the back button', async () => {
    const app = await renderCodeStep();

    await app.pressBackButton();

    expect(screen.getByLabelText('Work email')).toHaveDisplayValue(USER.email);
  });
});
