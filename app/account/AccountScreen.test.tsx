import { screen } from '@testing-library/react-native';

import { addPhoto } from '@/lib/photos/editPhotos';
import { pressButton } from '@/tests/support/app/actions';
import { saveYesAnswers } from '@/tests/support/app/deviceData';
import { renderApp } from '@/tests/support/app/renderApp';
import { buildJpegBytes, USER } from '@/tests/support/fakeServer/records';

async function renderAccount(options = {}) {
  const app = await renderApp(options);
  await app.user.press(screen.getByRole('tab', { name: 'Account' }));
  return app;
}

async function renderAccountWithRecordedPhoto() {
  const app = await renderAccount();
  const uri = app.device.createTemporaryFile(buildJpegBytes(820_000));
  await app.runWithSession((session) =>
    addPhoto(session, { checklistId: 'checklist-1', questionId: 'doors' }, uri),
  );
  await app.syncNow();
  app.server.recordSubmit();
  await app.syncNow();
  await screen.findByText(/You can remove 1 photo \(820 KB\)/);
  return app;
}

async function renderBlockedSignOut() {
  const app = await renderAccount({ isOnline: false });
  await saveYesAnswers(app, ['doors', 'filters']);
  await pressButton('Sign out');
  return app;
}

function getDiscardField() {
  return screen.getByLabelText('Type DISCARD to confirm');
}

test('shows the name, email, version and storage used', async () => {
  await renderAccount();

  expect(screen.getByText(USER.displayName)).toBeOnTheScreen();
  expect(screen.getByText(USER.email)).toBeOnTheScreen();
  expect(screen.getByText('1.2.3')).toBeOnTheScreen();
  expect(await screen.findByText(/^\d+ KB$/)).toBeOnTheScreen();
});

describe('Free up space', () => {
  test('is disabled without a photo of a recorded checklist', async () => {
    await renderAccount();
    await screen.findByText(/^\d+ KB$/);

    expect(screen.getByRole('button', { name: 'Free up space' })).toBeDisabled();
  });

  test('removes the photos after a confirmation', async () => {
    await renderAccountWithRecordedPhoto();

    await pressButton('Free up space');
    await pressButton('Remove 1 photo');

    expect(await screen.findByText('Photos removed from this phone.')).toBeOnTheScreen();
    expect(await screen.findByText(/^Once a checklist is submitted/)).toBeOnTheScreen();
  });

  test('removes nothing when cancelled', async () => {
    await renderAccountWithRecordedPhoto();

    await pressButton('Free up space');
    await pressButton('Cancel');

    expect(screen.getByText(/You can remove 1 photo/)).toBeOnTheScreen();
  });

  test('shows a failed removal', async () => {
    const app = await renderAccountWithRecordedPhoto();
    app.device.beforeStatement = (sql) => {
      if (sql.startsWith('UPDATE photos')) throw new Error('disk I/O error');
    };

    await pressButton('Free up space');
    await pressButton('Remove 1 photo');

    expect(await screen.findByText('Could not remove the photos. Try again.')).toBeOnTheScreen();
  });
});

describe('sign-out with everything synced', () => {
  test('says that signing in again needs a connection', async () => {
    await renderAccount();

    await pressButton('Sign out');

    expect(screen.getByText(/signing in again needs a connection/)).toBeOnTheScreen();
  });

  test('opens an empty Sign-in once confirmed', async () => {
    await renderAccount();

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(await screen.findByLabelText('Work email')).toHaveDisplayValue('');
  });

  test('is cancelled by the back button', async () => {
    const app = await renderAccount();
    await pressButton('Sign out');

    await app.pressBackButton();

    expect(screen.queryByText('Sign out?')).toBeNull();
    expect(screen.getByText(USER.email)).toBeOnTheScreen();
  });

  test('shows a failure', async () => {
    const app = await renderAccount();
    jest.spyOn(app.device.tokenStore, 'deleteTokens').mockRejectedValue(new Error('locked'));

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(await screen.findByText('Could not sign out. Try again.')).toBeOnTheScreen();
  });
});

describe('sign-out with unsynced changes', () => {
  test('is blocked, with the number of changes', async () => {
    await renderBlockedSignOut();

    expect(screen.getByText('2 changes have not been sent')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Discard and sign out' })).toBeDisabled();
  });

  test('is blocked by a rejected change', async () => {
    const app = await renderAccount();
    app.server.rejectItem = () => ({ code: 'newer_answer', reason: 'Newer answer' });
    await saveYesAnswers(app, ['doors']);
    await app.syncNow();

    await pressButton('Sign out');

    expect(screen.getByText('1 change has not been sent')).toBeOnTheScreen();
  });

  test('stays blocked for part of the word', async () => {
    const app = await renderBlockedSignOut();

    await app.user.type(getDiscardField(), 'DISC');

    expect(screen.getByRole('button', { name: 'Discard and sign out' })).toBeDisabled();
  });

  test('signs out after DISCARD is typed', async () => {
    const app = await renderBlockedSignOut();

    await app.user.type(getDiscardField(), 'DISCARD');
    await pressButton('Discard and sign out');

    expect(await screen.findByLabelText('Work email')).toHaveDisplayValue('');
  });

  test('asks for the word again after the user stayed signed in', async () => {
    const app = await renderBlockedSignOut();
    await app.user.type(getDiscardField(), 'DISCARD');

    await pressButton('Stay signed in');
    await pressButton('Sign out');

    expect(getDiscardField()).toHaveDisplayValue('');
  });

  test('is unblocked when the changes are sent meanwhile', async () => {
    const app = await renderBlockedSignOut();

    await app.setOnline(true);

    expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
  });
});
