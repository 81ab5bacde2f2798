import { screen } from '@testing-library/react-native';

import { pressButton, requestCode } from '@/tests/support/app/actions';
import { renderApp } from '@/tests/support/app/renderApp';
import { buildProject, TEAMMATE, USER } from '@/tests/support/fakeServer/records';

function buildInvitationUrl({ email }) {
  return `bluetag://sign-in?email=${encodeURIComponent(email)}`;
}

test('prefills the email from a cold start', async () => {
  await renderApp({ isSignedIn: false, initialUrl: buildInvitationUrl(USER) });

  expect(await screen.findByDisplayValue(USER.email)).toBeOnTheScreen();
});

test('replaces a sign-in in progress in a running app', async () => {
  const app = await renderApp({ isSignedIn: false });
  await requestCode(USER.email);
  await screen.findByText('Check your email');

  await app.linking.emitUrl(buildInvitationUrl(TEAMMATE));

  expect(await screen.findByDisplayValue(TEAMMATE.email)).toBeOnTheScreen();
});

test('pulls the new project for the user who is signed in', async () => {
  const app = await renderApp();
  app.server.addRecords({ projects: [buildProject({ id: 'project-2', name: 'Mill School' })] });

  await app.linking.emitUrl(buildInvitationUrl(USER));

  expect(await screen.findByText('Mill School')).toBeOnTheScreen();
});

test('offers to switch account when another user is signed in', async () => {
  await renderApp({ initialUrl: buildInvitationUrl(TEAMMATE) });

  expect(await screen.findByText('Switch account')).toBeOnTheScreen();
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue(TEAMMATE.email);
});

test('returns to Projects when the switch is closed', async () => {
  await renderApp({ initialUrl: buildInvitationUrl(TEAMMATE) });

  await pressButton('Close');

  expect(await screen.findByText('Harbor Clinic')).toBeOnTheScreen();
});
