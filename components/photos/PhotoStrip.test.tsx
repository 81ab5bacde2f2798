import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { pressButton } from '@/tests/support/app/actions';
import { failStatements } from '@/tests/support/app/databaseFaults';
import {
  answerRequiredQuestions,
  attachPhoto,
  DOORS_QUESTION,
  listStoredPhotos,
  submitFirstChecklist,
} from '@/tests/support/app/deviceData';
import { renderApp } from '@/tests/support/app/renderApp';
import { createFakeServerWithProject } from '@/tests/support/fakeServer/fakeServer';

async function renderChecklist({ teammatePhotoCount = 0, isOnline = false } = {}) {
  const server = createFakeServerWithProject();
  range(teammatePhotoCount).forEach(() => server.addPhoto(DOORS_QUESTION));
  const app = await renderApp({ server, isOnline });
  await app.navigate('Checklist', { checklistId: DOORS_QUESTION.checklistId });
  return app;
}

function findThumbnail(labelSuffix = '') {
  return screen.findByRole('button', { name: new RegExp(`^Photo taken .*${labelSuffix}$`) });
}

test('ten photos have ten thumbnails', async () => {
  await renderChecklist({ teammatePhotoCount: 10 });

  expect(await screen.findAllByRole('button', { name: /^Photo taken/ })).toHaveLength(10);
});

test("a thumbnail's label follows its upload state", async () => {
  const app = await renderChecklist();
  await attachPhoto(app);
  await findThumbnail('waiting to upload');

  await app.setOnline(true);

  expect(await findThumbnail('uploaded')).toBeOnTheScreen();
});

test('a tap opens the viewer on that photo', async () => {
  const app = await renderChecklist({ teammatePhotoCount: 1 });
  await attachPhoto(app);

  await app.user.press(await findThumbnail('waiting to upload'));

  expect(await screen.findByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

describe("a teammate's photo", () => {
  test('only its thumbnail is downloaded', async () => {
    const app = await renderChecklist({ teammatePhotoCount: 1, isOnline: true });

    await findThumbnail('uploaded');

    expect(await listStoredPhotos(app)).toMatchObject([
      { thumbnailUri: expect.any(String), localUri: null },
    ]);
  });

  test('its offline placeholder is replaced after a reconnect', async () => {
    const app = await renderChecklist({ teammatePhotoCount: 1 });
    await findThumbnail('not on this phone');

    await app.setOnline(true);

    expect(await findThumbnail('uploaded')).toBeOnTheScreen();
  });
});

describe('long press', () => {
  async function renderDeleteDialog() {
    const app = await renderChecklist();
    await attachPhoto(app);
    await app.user.longPress(await findThumbnail());
    return app;
  }

  test("Delete removes the user's own photo", async () => {
    const app = await renderDeleteDialog();

    await pressButton('Delete');
    await waitFor(() => expect(screen.queryByText('Delete this photo?')).toBeNull());

    expect(await listStoredPhotos(app)).toEqual([]);
  });

  test('Cancel keeps the photo', async () => {
    const app = await renderDeleteDialog();

    await pressButton('Cancel');

    expect(await listStoredPhotos(app)).toHaveLength(1);
  });

  test('a failed deletion is shown', async () => {
    const app = await renderDeleteDialog();
    failStatements(app, /DELETE FROM photos/);

    await pressButton('Delete');

    expect(await screen.findByText('The photo was not deleted. Try again.')).toBeOnTheScreen();
  });

  test("Delete is not offered for a teammate's photo", async () => {
    const app = await renderChecklist({ teammatePhotoCount: 1 });

    await app.user.longPress(await findThumbnail());

    expect(screen.queryByText('Delete this photo?')).toBeNull();
  });

  test('Delete is not offered after a submit', async () => {
    const app = await renderChecklist();
    await attachPhoto(app);
    await answerRequiredQuestions(app);
    await submitFirstChecklist(app);
    await screen.findByText('Submitted — waiting to be recorded');

    await app.user.longPress(await findThumbnail());

    expect(screen.queryByText('Delete this photo?')).toBeNull();
  });
});
