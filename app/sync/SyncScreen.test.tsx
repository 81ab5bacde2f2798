import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/app/actions';
import {
  answerRequiredQuestions,
  attachPhoto,
  saveYesAnswers,
  submitFirstChecklist,
} from '@/tests/support/app/deviceData';
import { pullToRefresh } from '@/tests/support/app/pullToRefresh';
import { renderSyncScreen } from '@/tests/support/app/syncScreen';
import { createFakeServerWithProject } from '@/tests/support/fakeServer/fakeServer';

/** Holds each request with `method` until the returned function is called. */
function pauseRequests(server, method: string) {
  const { promise, resolve } = Promise.withResolvers<void>();
  server.interceptRequest = (request) => (request.method === method ? promise : undefined);
  return resolve;
}

describe('status', () => {
  test('All synced gives the time of the last sync', async () => {
    await renderSyncScreen();

    expect(await screen.findByRole('heading', { name: 'All synced' })).toBeOnTheScreen();
    expect(screen.getByText(/^Last synced today at \d+:\d\d [AP]M\.$/)).toBeOnTheScreen();
  });

  test('an offline answer is waiting for a connection', async () => {
    const app = await renderSyncScreen({ isOnline: false });

    await saveYesAnswers(app, ['doors']);

    expect(await screen.findByRole('heading', { name: '1 changes waiting' })).toBeOnTheScreen();
    expect(screen.getByText('Offline. Syncs when you reconnect.')).toBeOnTheScreen();
  });

  test.each([
    ['Could not reach the server.', { status: 200, body: '<html>Guest network</html>' }],
    ['The server had a problem.', { status: 500, body: '' }],
  ])('a failed refresh shows “%s” and the retry time', async (expectedLine, response) => {
    const app = await renderSyncScreen();
    app.server.interceptRequest = () => response;

    await app.syncNow();

    expect(await screen.findByText(expectedLine)).toBeOnTheScreen();
    expect(screen.getByText(/^Trying again at \d+:\d\d [AP]M\.$/)).toBeOnTheScreen();
  });

  test('a missing reference image is reported', async () => {
    const server = createFakeServerWithProject();
    server.filesByPath.clear();

    await renderSyncScreen({ server });

    expect(await screen.findByText('1 reference image not downloaded yet.')).toBeOnTheScreen();
  });

  test('an expired session offers sign-in', async () => {
    const app = await renderSyncScreen();
    app.server.expireSessions();
    await app.syncNow();
    await pressButton('Close');

    await pressButton('Sign in again');

    expect(app.getCurrentRoute().name).toBe('SignIn');
  });
});

describe('Sync Now', () => {
  test('is busy while the sync runs', async () => {
    const app = await renderSyncScreen();
    const resumeRequests = pauseRequests(app.server, 'GET');

    await pressButton('Sync Now');

    expect(await screen.findByRole('button', { name: 'Sync Now', busy: true })).toBeOnTheScreen();
    expect(screen.getByText('Syncing…')).toBeOnTheScreen();
    resumeRequests();
  });

  test('confirms a sync that changed nothing', async () => {
    await renderSyncScreen();

    await pressButton('Sync Now');

    expect(await screen.findByText('Sync finished.')).toBeOnTheScreen();
  });

  test('reports a failure', async () => {
    await renderSyncScreen({ isOnline: false });

    await pressButton('Sync Now');

    expect(await screen.findByText('Not refreshed. Could not reach the server.')).toBeOnTheScreen();
  });

  test('is also started by pull to refresh', async () => {
    const app = await renderSyncScreen();
    const resumeRequests = pauseRequests(app.server, 'GET');

    await pullToRefresh('sync-list');

    expect(await screen.findByText('Syncing…')).toBeOnTheScreen();
    resumeRequests();
  });
});

describe('pending changes', () => {
  test('a row counts the answers of a checklist and opens it', async () => {
    const app = await renderSyncScreen({ isOnline: false });
    await saveYesAnswers(app, ['doors', 'filters']);

    await pressButton('AHU-1, Pre-start checks, 2 answers');

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'Checklist',
      params: { checklistId: 'checklist-1' },
    });
  });

  test('a submit says that it waits for its photo', async () => {
    const app = await renderSyncScreen({ isOnline: false });
    await answerRequiredQuestions(app);
    await attachPhoto(app);

    await submitFirstChecklist(app);

    expect(await screen.findByText('4 answers · Sign-off, after its photo')).toBeOnTheScreen();
  });

  test('an item that the server fails on says so', async () => {
    const app = await renderSyncScreen();
    app.server.interceptRequest = ({ path }) =>
      path === '/outbox' && { status: 500, body: { code: 'internal_error', reason: 'error' } };

    await saveYesAnswers(app, ['doors']);

    expect(await screen.findByText(/^The server could not take a change/)).toBeOnTheScreen();
  });

  test('an upload shows its byte progress', async () => {
    const app = await renderSyncScreen();
    const resumeRequests = pauseRequests(app.server, 'PUT');
    const photoId = await attachPhoto(app);
    await screen.findByRole('button', { name: /^Photo taken .*uploading/ });

    await app.runWithSession(({ events }) =>
      events.emit('uploadProgressed', { photoId, bytesSent: 508_000 }),
    );

    expect(await screen.findByText('508 KB of 820 KB')).toBeOnTheScreen();
    resumeRequests();
  });

  test('a queued photo leaves the list after a reconnect', async () => {
    const app = await renderSyncScreen({ isOnline: false });
    await attachPhoto(app);
    await screen.findByText('0 KB of 820 KB');

    await app.setOnline(true);

    await screen.findByRole('heading', { name: 'All synced' });
    await waitFor(() => expect(screen.queryByText('Photo uploads')).toBeNull());
  });
});
