import { screen } from '@testing-library/react-native';

import { addPhoto } from '@/lib/photos/editPhotos';
import { pressButton } from '@/tests/support/app/actions';
import {
  confirmSubmit,
  getChoice,
  renderChecklist,
  selectChoice,
  withinQuestion,
} from '@/tests/support/app/checklistActions';
import {
  ANSWERS_CHANGED,
  COMPLETE_ANSWERS,
  createServerWithAnswers,
  NEWER_ANSWER,
} from '@/tests/support/fakeServer/presets';
import { buildJpegBytes } from '@/tests/support/fakeServer/records';

describe('a rejected answer', () => {
  async function renderRejectedAnswer() {
    const app = await renderChecklist();
    app.server.addAnswer({ questionId: 'doors', content: 'yes' });
    app.server.rejectItem = () => NEWER_ANSWER;
    await selectChoice('1.1', 'No');
    await screen.findByText(NEWER_ANSWER.reason);
    return app;
  }

  test("stays selected beside the reason and the server's value", async () => {
    await renderRejectedAnswer();

    expect(await withinQuestion('1.1').findByText('Answer on record: Yes')).toBeVisible();
    expect(withinQuestion('1.1').getByText(/^You, .* · Not accepted/)).toBeVisible();
    expect(getChoice('1.1', 'No')).toBeChecked();
  });

  test('leads to its resolution on Sync', async () => {
    await renderRejectedAnswer();

    await pressButton('Resolve in Sync');

    expect(await screen.findByRole('button', { name: /Use mine/ })).toBeVisible();
  });

  test('is resolved by a new answer', async () => {
    const app = await renderRejectedAnswer();
    app.server.rejectItem = null;

    await selectChoice('1.1', 'N/A');

    expect(screen.queryByText(NEWER_ANSWER.reason)).toBeNull();
    expect(withinQuestion('1.1').getByText('Resolved')).toBeVisible();
  });
});

test('a rejected photo shows its reason on its question', async () => {
  const app = await renderChecklist();
  app.server.rejectItem = () => ({ code: 'photo_limit_reached', reason: 'Too many photos' });
  const temporaryUri = app.device.createTemporaryFile(buildJpegBytes());

  await app.runWithSession((session) =>
    addPhoto(session, { checklistId: 'checklist-1', questionId: 'doors' }, temporaryUri),
  );

  expect(await withinQuestion('1.1').findByText('Photo: Too many photos')).toBeVisible();
});

test('a rejected submit reopens the checklist with the reason and the changed question', async () => {
  const server = createServerWithAnswers(COMPLETE_ANSWERS);
  const app = await renderChecklist({ server, isOnline: false });
  await confirmSubmit();
  server.addAnswer({ questionId: 'filters', content: 'no' });
  server.rejectItem = () => ANSWERS_CHANGED;

  await app.setOnline(true);
  await pressButton('Open checklist');

  expect(
    await screen.findByRole('button', { name: /Filters are clean.*Was: Yes.*Now: No/ }),
  ).toBeVisible();
  expect(screen.getByText(ANSWERS_CHANGED.reason)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
});
