import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { pressButton } from '@/tests/support/app/actions';
import { renderCamera, takePhoto } from '@/tests/support/app/cameraScreen';
import { DOORS_QUESTION } from '@/tests/support/app/deviceData';
import { renderApp } from '@/tests/support/app/renderApp';

async function addTeammatePhotos(app, photoCount) {
  range(photoCount).forEach(() => app.server.addPhoto(DOORS_QUESTION));
  await app.syncNow();
}

async function renderWithAvailableBytes(availableBytes) {
  const app = await renderApp();
  app.device.fileStore.getAvailableBytes = async () => availableBytes;
  await app.navigate('Camera', DOORS_QUESTION);
  await screen.findByText('Doors seal');
}

test('the header shows the equipment and the question', async () => {
  await renderCamera();

  expect(await screen.findByText('Doors seal')).toBeOnTheScreen();
  expect(screen.getByText('AHU-1')).toBeOnTheScreen();
});

test('the header numbers the photo that is about to be taken', async () => {
  const app = await renderCamera();

  await addTeammatePhotos(app, 2);

  expect(await screen.findByText('Photo 3 of 10')).toBeOnTheScreen();
});

test('the torch stays on after a retake', async () => {
  const app = await renderCamera();
  await app.user.press(await screen.findByRole('switch', { name: 'Torch' }));

  await takePhoto();
  await pressButton('Retake');

  expect(app.camera.isTorchOn()).toBe(true);
});

describe('reference shortcut', () => {
  test('the camera is off while the reference images cover it', async () => {
    await renderCamera();

    await pressButton('Reference images');

    expect(await screen.findByRole('img', { name: 'Reference 1 of 1' })).toBeOnTheScreen();
    expect(screen.queryByTestId('viewfinder', { includeHiddenElements: true })).toBeNull();
  });

  test('the camera works again after the reference images close', async () => {
    await renderCamera();
    await pressButton('Reference images');

    await pressButton('Close');
    await takePhoto();

    expect(await screen.findByRole('button', { name: 'Keep' })).toBeOnTheScreen();
  });

  test('a question without reference images has none', async () => {
    const app = await renderApp();

    await app.navigate('Camera', { ...DOORS_QUESTION, questionId: 'guard' });
    await screen.findByText('Belt guard is fitted');

    expect(screen.queryByRole('button', { name: 'Reference images' })).toBeNull();
  });
});

describe('storage warning', () => {
  test('it appears under 200 MB', async () => {
    await renderWithAvailableBytes(199_000_000);

    expect(await screen.findByText(/^Only 199.0 MB is left/)).toBeOnTheScreen();
  });

  test('it does not appear at 200 MB', async () => {
    await renderWithAvailableBytes(200_000_000);

    expect(screen.queryByText('Storage is low')).toBeNull();
  });

  test('it does not prevent a capture', async () => {
    await renderWithAvailableBytes(50_000_000);

    await takePhoto();

    expect(await screen.findByRole('button', { name: 'Keep' })).toBeOnTheScreen();
  });

  test('Dismiss hides it', async () => {
    await renderWithAvailableBytes(50_000_000);

    await pressButton('Dismiss');

    expect(screen.queryByText('Storage is low')).toBeNull();
  });
});

describe('a question that takes no more photos', () => {
  test('ten photos replace the viewfinder with the limit', async () => {
    const app = await renderCamera();

    await addTeammatePhotos(app, 10);

    expect(await screen.findByText('This question has 10 photos')).toBeOnTheScreen();
    expect(screen.queryByTestId('viewfinder')).toBeNull();
  });

  test('Keep names a limit that was reached during the review', async () => {
    const app = await renderCamera();
    await takePhoto();
    await addTeammatePhotos(app, 10);

    await pressButton('Keep');

    expect(await screen.findByText(/^This question now has 10 photos/)).toBeOnTheScreen();
  });

  test("a teammate's submit replaces the viewfinder with an explanation", async () => {
    const app = await renderCamera();

    app.server.recordSubmit();
    await app.syncNow();

    expect(await screen.findByText('This checklist is closed')).toBeOnTheScreen();
  });

  test('Keep names a submit that arrived during the review', async () => {
    const app = await renderCamera();
    await takePhoto();
    app.server.recordSubmit();
    await app.syncNow();

    await pressButton('Keep');

    expect(await screen.findByText(/^This checklist was just signed off/)).toBeOnTheScreen();
  });
});
