import { screen } from '@testing-library/react-native';

import { pressButton, waitForRoute } from '@/tests/support/app/actions';
import {
  answerRequiredQuestions,
  attachPhoto,
  DOORS_QUESTION,
  listStoredPhotos,
  submitFirstChecklist,
} from '@/tests/support/app/deviceData';
import { renderApp } from '@/tests/support/app/renderApp';

function openViewer(app, photoId) {
  return app.navigate('PhotoViewer', { ...DOORS_QUESTION, photoId });
}

/** Returns the id of a photo, by default the teammate's, whose file is only on the server. */
async function addRemotePhoto(app, overrides = {}) {
  const { id } = app.server.addPhoto({ ...DOORS_QUESTION, ...overrides });
  await app.syncNow();
  return id;
}

describe('details', () => {
  test('the author and the capture time are shown', async () => {
    const app = await renderApp();
    const capturedAt = new Date(2025, 2, 4, 9, 41).toISOString();

    await openViewer(app, await addRemotePhoto(app, { capturedAt }));

    expect(await screen.findByText('Ben Ruiz, Mar 4, 2025 at 9:41 AM')).toBeOnTheScreen();
  });

  test('the upload state follows the upload', async () => {
    const app = await renderApp({ isOnline: false });
    await openViewer(app, await attachPhoto(app));
    await screen.findByText('Waiting to upload');

    await app.setOnline(true);

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  });

  test('a rejected photo of a recorded checklist is shown with its reason', async () => {
    const app = await renderApp({ isOnline: false });
    const photoId = await attachPhoto(app);
    app.server.recordSubmit();
    app.server.rejectItem = () => ({ code: 'already_submitted', reason: 'Already signed off' });
    await app.setOnline(true);
    await app.syncNow();

    await openViewer(app, photoId);

    expect(await screen.findByRole('img', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
    expect(screen.getByText('Already signed off')).toBeOnTheScreen();
  });
});

describe('paging', () => {
  test("it covers the question's photos only", async () => {
    const app = await renderApp();
    await addRemotePhoto(app, { questionId: 'guard' });

    await openViewer(app, await attachPhoto(app));

    expect(await screen.findByRole('img', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test('the details follow the current photo', async () => {
    const app = await renderApp();
    await addRemotePhoto(app);
    await openViewer(app, await attachPhoto(app));

    await pressButton('Previous image');

    expect(await screen.findByText(/^Ben Ruiz, /)).toBeOnTheScreen();
  });

  test('the current photo stays when an older one arrives', async () => {
    const app = await renderApp();
    await openViewer(app, await attachPhoto(app));

    await addRemotePhoto(app, { capturedAt: '2025-03-04T09:00:00.000Z' });

    expect(await screen.findByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });
});

describe('a photo whose file is not on the device', () => {
  test('its size is shown during the download', async () => {
    const app = await renderApp();
    const photoId = await addRemotePhoto(app);
    const download = Promise.withResolvers();
    app.server.interceptRequest = () => download.promise;

    await openViewer(app, photoId);

    expect(await screen.findByText('Downloading 2 KB')).toBeOnTheScreen();
    download.resolve();
    await screen.findByRole('img');
  });

  test('it is downloaded once and then opens offline', async () => {
    const app = await renderApp();
    const photoId = await addRemotePhoto(app);
    await openViewer(app, photoId);
    await screen.findByRole('img');
    await pressButton('Close');

    await app.setOnline(false);
    await openViewer(app, photoId);

    expect(await screen.findByRole('img', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
    expect(app.server.requests.filter(({ path }) => path === `/photos/${photoId}`)).toHaveLength(1);
  });

  async function renderOfflineViewer() {
    const app = await renderApp();
    const photoId = await addRemotePhoto(app);
    await app.setOnline(false);
    await openViewer(app, photoId);
    return app;
  }

  test('it is not available offline', async () => {
    await renderOfflineViewer();

    expect(await screen.findByText('Image not available offline')).toBeOnTheScreen();
  });

  test('it appears after a reconnect', async () => {
    const app = await renderOfflineViewer();
    await screen.findByText('Image not available offline');

    await app.setOnline(true);

    expect(await screen.findByRole('img', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  test('deleting the only photo closes the viewer', async () => {
    const app = await renderApp();
    await openViewer(app, await attachPhoto(app));

    await pressButton('Delete photo');
    await pressButton('Delete');
    await waitForRoute(app, 'Projects');

    expect(await listStoredPhotos(app)).toEqual([]);
  });

  test('deleting the last of several photos shows the one before it', async () => {
    const app = await renderApp();
    await addRemotePhoto(app);
    await addRemotePhoto(app);
    await openViewer(app, await attachPhoto(app));

    await pressButton('Delete photo');
    await pressButton('Delete');

    expect(await screen.findByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  test("it is not offered for a teammate's photo", async () => {
    const app = await renderApp();

    await openViewer(app, await addRemotePhoto(app));
    await screen.findByRole('img');

    expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
  });

  test('it is not offered after a submit', async () => {
    const app = await renderApp({ isOnline: false });
    const photoId = await attachPhoto(app);
    await answerRequiredQuestions(app);
    await submitFirstChecklist(app);

    await openViewer(app, photoId);
    await screen.findByRole('img');

    expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
  });
});
