import { screen } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/app/actions';
import { saveYesAnswers } from '@/tests/support/app/deviceData';
import { renderApp } from '@/tests/support/app/renderApp';

describe('launch', () => {
  test('opens the projects offline when the token store throws', async () => {
    const app = await renderApp({ isOnline: false });
    jest.spyOn(app.device.tokenStore, 'getTokens').mockRejectedValue(new Error('locked'));

    await app.restart();

    expect(await screen.findByText('Harbor Clinic')).toBeOnTheScreen();
  });

  test('registers the background task for a signed-in user', async () => {
    const app = await renderApp();

    expect(app.device.backgroundTask.register).toHaveBeenCalledTimes(1);
  });
});

test('a return to the foreground starts a sync', async () => {
  const app = await renderApp();
  await app.setAppState('background');
  app.server.updateRecord('projects', 'project-1', { name: 'Harbor Hospital' });

  await app.setAppState('active');

  expect(await screen.findByText('Harbor Hospital')).toBeOnTheScreen();
});

describe('a database that fails to open', () => {
  async function renderOpenFailure() {
    const app = await renderApp({ isOnline: false });
    await saveYesAnswers(app, ['doors']);
    const openDatabase = jest.spyOn(app.device.sqlite, 'openDatabase');
    openDatabase.mockRejectedValue(new Error('disk I/O error'));
    await app.restart();
    return openDatabase;
  }

  test('is explained', async () => {
    await renderOpenFailure();

    expect(screen.getByText('Your work could not be opened')).toBeOnTheScreen();
  });

  test('reports a retry that fails too', async () => {
    await renderOpenFailure();

    await pressButton('Try again');

    expect(await screen.findByText('It still could not be opened.')).toBeOnTheScreen();
  });

  test('still holds the pending changes once it opens', async () => {
    const openDatabase = await renderOpenFailure();
    openDatabase.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByText('1 changes waiting')).toBeOnTheScreen();
  });
});

describe('an error during render', () => {
  async function renderFailingScreen() {
    const app = await renderApp({ isOnline: false });
    await saveYesAnswers(app, ['doors']);
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    app.camera.BarcodeScanner = () => {
      throw new TypeError('cannot render the note "Belt is frayed"');
    };
    await app.navigate('Scanner', { projectId: 'project-1' });
    await screen.findByText('Something went wrong');
    return app;
  }

  test('is reported without its message', async () => {
    const { device } = await renderFailingScreen();

    expect(device.errorReports).toMatchObject([{ code: 'render_failed' }]);
    expect(JSON.stringify(device.errorReports)).not.toContain('Belt is frayed');
  });

  test('Restart returns to Projects with the pending changes', async () => {
    await renderFailingScreen();

    await pressButton('Restart Bluetag');

    expect(await screen.findByText('1 changes waiting')).toBeOnTheScreen();
  });
});
