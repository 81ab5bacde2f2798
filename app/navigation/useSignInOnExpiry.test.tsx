import { screen } from '@testing-library/react-native';

import { pressButton, signIn } from '@/tests/support/app/actions';
import { saveYesAnswers } from '@/tests/support/app/deviceData';
import { renderApp } from '@/tests/support/app/renderApp';
import { TEAMMATE, USER } from '@/tests/support/fakeServer/records';

const WAITING_TITLE = 'Ada Okafor has 3 changes waiting';

async function renderExpiredSession() {
  const app = await renderApp({ isOnline: false });
  await saveYesAnswers(app, ['doors', 'filters', 'guard']);
  app.server.expireSessions();
  await app.setOnline(true);
  await screen.findByText('Sign in again');
  return app;
}

async function signInAndOutAsTeammate(app) {
  await signIn(TEAMMATE.email);
  await screen.findByText('All synced');
  await app.user.press(screen.getByRole('tab', { name: 'Account' }));
  await pressButton('Sign out');
  await pressButton('Sign out');
}

test('says whose changes wait and prefills that email', async () => {
  await renderExpiredSession();

  expect(screen.getByText(WAITING_TITLE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue(USER.email);
});

test('stays closed through a later reconnect', async () => {
  const app = await renderExpiredSession();
  await pressButton('Close');

  await app.setOnline(false);
  await app.syncNow();
  await app.setOnline(true);
  await app.syncNow();

  expect(screen.getByText('3 changes waiting')).toBeOnTheScreen();
  expect(screen.queryByText('Sign in again')).toBeNull();
});

test('closes and sends the changes when the same user signs in', async () => {
  const app = await renderExpiredSession();

  await signIn();

  expect(await screen.findByText('All synced')).toBeOnTheScreen();
  expect(app.server.receivedItems).toHaveLength(3);
});

test('opens again when the new session expires', async () => {
  const app = await renderExpiredSession();
  await signIn();
  await screen.findByText('All synced');

  app.server.expireSessions();
  await app.syncNow();

  expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
});

test('a second user sees and sends none of the changes', async () => {
  const app = await renderExpiredSession();

  await signIn(TEAMMATE.email);

  expect(await screen.findByText('All synced')).toBeOnTheScreen();
  expect(app.server.receivedItems).toEqual([]);
});

test('names the first user after the second has signed out', async () => {
  const app = await renderExpiredSession();

  await signInAndOutAsTeammate(app);

  expect(await screen.findByText(WAITING_TITLE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue(USER.email);
});

test('sends the changes when the first user returns', async () => {
  const app = await renderExpiredSession();
  await signInAndOutAsTeammate(app);

  await signIn(USER.email);

  expect(await screen.findByText('All synced')).toBeOnTheScreen();
  expect(app.server.receivedItems).toHaveLength(3);
});
