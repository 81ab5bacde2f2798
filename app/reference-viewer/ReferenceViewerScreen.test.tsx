import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { pressButton } from '@/tests/support/app/actions';
import { DOORS_QUESTION } from '@/tests/support/app/deviceData';
import { fireGesture } from '@/tests/support/app/fireGesture';
import { renderApp } from '@/tests/support/app/renderApp';
import { createFakeServerWithProject } from '@/tests/support/fakeServer/fakeServer';
import { buildQuestion, buildTemplate } from '@/tests/support/fakeServer/records';

// Jest computes no layout, so the viewport keeps the size of the window.
const { width, height } = Dimensions.get('window');
const CENTER = { x: width / 2, y: height / 2 };

function createServerWithImages(referenceImageIds) {
  const question = buildQuestion('doors', { text: 'Doors seal', referenceImageIds });
  const server = createFakeServerWithProject(buildTemplate({}, { Casing: [question] }));
  referenceImageIds.forEach((id) => server.addReferenceImage(id));
  return server;
}

async function renderViewer(server = createFakeServerWithProject(), isOnline = false) {
  const app = await renderApp({ server, isOnline });
  await app.navigate('ReferenceViewer', DOORS_QUESTION);
  await screen.findByText(/^(Pinch to zoom|Image not available offline)/);
  return app;
}

function expectTransform({ scale, x = 0, y = 0 }) {
  return waitFor(() =>
    expect(getAnimatedStyle(screen.getByRole('img')).transform).toEqual([
      { translateX: expect.closeTo(x) },
      { translateY: expect.closeTo(y) },
      { scale },
    ]),
  );
}

test('a downloaded image is shown offline, with its question', async () => {
  await renderViewer();

  expect(screen.getByRole('img', { name: 'Reference 1 of 1' })).toBeOnTheScreen();
  expect(screen.getByText('Doors seal')).toBeOnTheScreen();
});

test('a file that cannot be decoded is explained', async () => {
  await renderViewer();
  const [image] = screen.getByRole('img').queryAll(({ props }) => 'onError' in props);

  await fireEvent(image, 'error', { nativeEvent: { error: 'invalid image data' } });

  expect(screen.getByText('This image can’t be shown')).toBeOnTheScreen();
});

describe('paging', () => {
  const renderTwoImages = () => renderViewer(createServerWithImages(['image-1', 'image-2']));
  const swipeLeft = () =>
    fireGesture('pager-swipe', { translationX: 0 }, { translationX: -width / 2, velocityX: 0 });

  test('one image has no paging buttons', async () => {
    await renderViewer();

    expect(screen.queryByRole('button', { name: 'Next image' })).toBeNull();
  });

  test('a swipe shows the next image', async () => {
    await renderTwoImages();

    await swipeLeft();

    expect(await screen.findByText('2/2')).toBeOnTheScreen();
  });

  test('the Next button shows the next image, and only that one, to a screen reader', async () => {
    await renderTwoImages();

    await pressButton('Next image');

    expect(screen.getByRole('img')).toHaveAccessibleName('Reference 2 of 2');
  });

  test('the first image has no previous one', async () => {
    await renderTwoImages();

    expect(screen.getByRole('button', { name: 'Previous image' })).toBeDisabled();
  });

  test('a swipe on a zoomed image does not page', async () => {
    await renderTwoImages();
    await pressButton('Zoom in');

    await swipeLeft();

    expect(screen.getByText('1/2')).toBeOnTheScreen();
  });

  test('paging resets the zoom', async () => {
    await renderTwoImages();
    await pressButton('Zoom in');
    await expectTransform({ scale: 2.5 });

    await pressButton('Next image');
    await pressButton('Previous image');

    await expectTransform({ scale: 1 });
  });
});

describe('zoom', () => {
  function pinchTo(scale, { x: focalX, y: focalY }) {
    return fireGesture('image-pinch', { scale: 1, focalX, focalY }, { scale, focalX, focalY });
  }

  test('a pinch zooms about its focal point', async () => {
    await renderViewer();

    await pinchTo(2, { x: CENTER.x + 100, y: CENTER.y - 50 });

    await expectTransform({ scale: 2, x: -100, y: 50 });
  });

  test('a pinch that barely zooms returns to the fitted size', async () => {
    await renderViewer();

    await pinchTo(1.05, CENTER);

    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
    await expectTransform({ scale: 1 });
  });

  test('a pan stops at the edge of the image', async () => {
    await renderViewer();
    await pinchTo(2, CENTER);

    await fireGesture(
      'image-pan',
      { translationX: 0, translationY: 0 },
      { translationX: 9000, translationY: 30, velocityX: 0, velocityY: 0 },
    );

    await expectTransform({ scale: 2, x: width / 2, y: 30 });
  });

  test('a double tap zooms in on the tapped point', async () => {
    await renderViewer();

    await fireGesture('image-double-tap', { x: CENTER.x + 100, y: CENTER.y });

    await expectTransform({ scale: 2.5, x: -150 });
  });

  test('a double tap on a zoomed image zooms out', async () => {
    await renderViewer();
    await pinchTo(4, { x: 0, y: 0 });

    await fireGesture('image-double-tap', CENTER);

    await expectTransform({ scale: 1 });
  });

  test('the Zoom out button undoes a pinch', async () => {
    await renderViewer();
    await pinchTo(4, { x: 0, y: 0 });

    await pressButton('Zoom out');

    await expectTransform({ scale: 1 });
  });
});

describe('an image that was not downloaded', () => {
  function renderMissingImage({ isOnline }) {
    const server = createFakeServerWithProject();
    server.interceptRequest = ({ path }) =>
      path.startsWith('/reference-images/') && { status: 404, body: '' };
    return renderViewer(server, isOnline);
  }

  test('it is reported as not available offline', async () => {
    await renderMissingImage({ isOnline: false });

    expect(screen.getByText('Image not available offline')).toBeOnTheScreen();
  });

  test('it appears after a reconnect, without a tap', async () => {
    const app = await renderMissingImage({ isOnline: false });

    app.server.interceptRequest = null;
    await app.setOnline(true);

    expect(await screen.findByRole('img', { name: 'Reference 1 of 1' })).toBeOnTheScreen();
  });

  test('Try again downloads it', async () => {
    const app = await renderMissingImage({ isOnline: true });

    app.server.interceptRequest = null;
    await pressButton('Try again');
    await app.runWithSession(({ sync }) => sync.waitUntilIdle());

    expect(screen.getByRole('img', { name: 'Reference 1 of 1' })).toBeOnTheScreen();
  });
});
