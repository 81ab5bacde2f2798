import { screen } from '@testing-library/react-native';

import { FAILED_PHOTO_ATTEMPT_COUNT } from '@/constants/limits';
import { pressButton } from '@/tests/support/app/actions';
import {
  answerRequiredQuestions,
  attachPhoto,
  submitFirstChecklist,
} from '@/tests/support/app/deviceData';
import { getActionLabels, renderSyncScreen, waitForStatus } from '@/tests/support/app/syncScreen';

async function renderFailedPhoto() {
  const app = await renderSyncScreen();
  app.server.interceptRequest = ({ method }) => method === 'PUT' && { status: 500, body: '' };
  const photoId = await attachPhoto(app);
  for (let attempt = 0; attempt < FAILED_PHOTO_ATTEMPT_COUNT; attempt += 1) await app.syncNow();
  await screen.findByText('This photo keeps failing to upload');
  return { ...app, photoId };
}

async function renderRejectedPhoto() {
  const app = await renderSyncScreen();
  app.server.rejectItem = () => ({ code: 'photo_limit', reason: 'This question has 10 photos' });
  const photoId = await attachPhoto(app);
  await screen.findByText('This question has 10 photos');
  return { ...app, photoId };
}

describe.each([
  {
    name: 'a failed photo',
    renderPhoto: renderFailedPhoto,
    discardLabel: 'Remove photo',
    confirmLabel: 'Remove',
  },
  {
    name: 'a rejected photo',
    renderPhoto: renderRejectedPhoto,
    discardLabel: 'Dismiss',
    confirmLabel: 'Discard',
  },
])('$name', ({ renderPhoto, discardLabel, confirmLabel }) => {
  test(`offers only Retry and ${discardLabel}`, async () => {
    await renderPhoto();

    expect(getActionLabels()).toEqual(['Retry', discardLabel]);
  });

  test('opens in the viewer', async () => {
    const app = await renderPhoto();

    await pressButton(/^Photo taken/);

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'PhotoViewer',
      params: { photoId: app.photoId },
    });
  });

  test('reaches the server after Retry', async () => {
    const { server, photoId } = await renderPhoto();
    Object.assign(server, { interceptRequest: null, rejectItem: null });

    await pressButton('Retry');

    await waitForStatus('All synced');
    expect(server.getRecord('photos', photoId)).toMatchObject({ questionId: 'doors' });
  });

  test(`is deleted by ${discardLabel} after a confirmation`, async () => {
    await renderPhoto();

    await pressButton(discardLabel);
    await pressButton(confirmLabel);

    expect(await waitForStatus('All synced')).toBeOnTheScreen();
  });
});

test('Remove photo warns that it withdraws a waiting submit', async () => {
  const app = await renderFailedPhoto();
  await answerRequiredQuestions(app);
  await submitFirstChecklist(app);
  await screen.findByText('Sign-off, after its photo');

  await pressButton('Remove photo');

  expect(
    await screen.findByText(/sign-off is waiting for it and will be withdrawn/),
  ).toBeOnTheScreen();
});
