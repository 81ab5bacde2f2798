import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressTwice, waitForRoute } from '@/tests/support/app/actions';
import { renderCamera, takePhoto } from '@/tests/support/app/cameraScreen';
import { failStatements } from '@/tests/support/app/databaseFaults';
import {
  DOORS_QUESTION,
  listStoredPhotos,
  listTemporaryFiles,
} from '@/tests/support/app/deviceData';
import { buildJpegBytes } from '@/tests/support/fakeServer/records';

describe('capture', () => {
  test('a capture is shown for review and not yet stored', async () => {
    const app = await renderCamera();

    await takePhoto();

    expect(await screen.findByLabelText('The photo you just took')).toBeOnTheScreen();
    expect(await listStoredPhotos(app)).toEqual([]);
  });

  test('a double tap on the shutter captures once', async () => {
    const app = await renderCamera();
    const capturePhoto = jest.spyOn(app.camera, 'capturePhoto');

    await pressTwice(await screen.findByRole('button', { name: 'Take photo', disabled: false }));

    expect(capturePhoto).toHaveBeenCalledTimes(1);
  });

  async function renderFailedCapture() {
    const app = await renderCamera();
    jest.spyOn(app.camera, 'capturePhoto').mockRejectedValueOnce(new Error('camera is busy'));
    await takePhoto();
  }

  test('a failed capture is shown', async () => {
    await renderFailedCapture();

    expect(await screen.findByText('No photo was taken')).toBeOnTheScreen();
  });

  test('the shutter works again after a failed capture', async () => {
    await renderFailedCapture();

    await takePhoto();

    expect(await screen.findByRole('button', { name: 'Keep' })).toBeOnTheScreen();
  });

  test('ten retakes leave no file', async () => {
    const app = await renderCamera();

    for (let retakeCount = 0; retakeCount < 10; retakeCount++) {
      await takePhoto();
      await pressButton('Retake');
    }

    expect(listTemporaryFiles(app)).toEqual([]);
  });
});

describe('Keep', () => {
  test('it queues the photo on its question while offline', async () => {
    const app = await renderCamera({ isOnline: false });
    await takePhoto();

    await pressButton('Keep');
    await waitForRoute(app, 'Projects');

    expect(await listStoredPhotos(app)).toMatchObject([
      { ...DOORS_QUESTION, uploadState: 'queued' },
    ]);
  });

  test('it leaves no temporary file', async () => {
    const app = await renderCamera();
    await takePhoto();

    await pressButton('Keep');
    await waitForRoute(app, 'Projects');

    expect(listTemporaryFiles(app)).toEqual([]);
  });

  test('a double tap stores one photo', async () => {
    const app = await renderCamera();
    await takePhoto();

    await pressTwice(await screen.findByRole('button', { name: 'Keep', disabled: false }));
    await waitForRoute(app, 'Projects');

    expect(await listStoredPhotos(app)).toHaveLength(1);
  });

  test('after a failed save, it stores the same capture', async () => {
    const app = await renderCamera();
    await takePhoto();
    failStatements(app, /INSERT INTO photos/);
    await pressButton('Keep');
    await screen.findByText('Photo not saved');

    app.device.beforeStatement = null;
    await pressButton('Keep');
    await waitForRoute(app, 'Projects');

    expect(await listStoredPhotos(app)).toHaveLength(1);
  });
});

describe('leaving', () => {
  test('Close leaves the viewfinder without a question', async () => {
    const app = await renderCamera();

    await pressButton('Close');

    expect(app.getCurrentRoute().name).toBe('Projects');
  });

  test('the back button asks before it discards a capture', async () => {
    const app = await renderCamera();
    await takePhoto();

    await app.pressBackButton();

    expect(await screen.findByText('Discard this photo?')).toBeOnTheScreen();
  });

  test('Cancel returns to the capture', async () => {
    const app = await renderCamera();
    await takePhoto();

    await pressButton('Close');
    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Keep' })).toBeOnTheScreen();
    expect(listTemporaryFiles(app)).toHaveLength(1);
  });

  test('Discard leaves no file', async () => {
    const app = await renderCamera();
    await takePhoto();

    await pressButton('Close');
    await pressButton('Discard');
    await waitForRoute(app, 'Projects');

    expect(listTemporaryFiles(app)).toEqual([]);
  });

  test('a capture that ends after the screen closed leaves no file', async () => {
    const app = await renderCamera();
    const capture = Promise.withResolvers();
    app.camera.capturePhoto = () => capture.promise;
    await takePhoto();
    await pressButton('Close');
    await pressButton('Discard');

    capture.resolve(app.device.createTemporaryFile(buildJpegBytes()));

    await waitFor(() => expect(listTemporaryFiles(app)).toEqual([]));
  });

  test('Close during a save does not hide its failure', async () => {
    const app = await renderCamera();
    const fileCopy = Promise.withResolvers();
    app.device.fileStore.copyTemporaryFile = () => fileCopy.promise;
    await takePhoto();
    await pressButton('Keep');

    await pressButton('Close');
    fileCopy.reject(new Error('no space left on device'));

    expect(await screen.findByText('Photo not saved')).toBeOnTheScreen();
  });
});
