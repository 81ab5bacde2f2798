import { screen } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/app/actions';
import { answerRequiredQuestions, submitFirstChecklist } from '@/tests/support/app/deviceData';
import { getActionLabels, renderSyncScreen, waitForStatus } from '@/tests/support/app/syncScreen';

/** A teammate changed Yes to No before the user's submit reached the server. */
async function renderRejectedSubmit() {
  const app = await renderSyncScreen();
  await answerRequiredQuestions(app);
  await app.syncNow();
  app.server.addAnswer({ questionId: 'guard', content: 'no' });
  app.server.rejectItem = () => ({ code: 'answers_changed', reason: 'Answers changed' });
  await submitFirstChecklist(app);
  await screen.findByText('Ben Ruiz');
  return app;
}

test('a rejected submit shows only the changed question, with both values', async () => {
  await renderRejectedSubmit();

  expect(screen.getByText('Belt guard is fitted')).toBeOnTheScreen();
  expect(screen.getByText('Yes')).toBeOnTheScreen();
  expect(screen.getByText('No')).toBeOnTheScreen();
  expect(screen.queryByText('Doors seal')).toBeNull();
});

test('a rejected submit offers only Retry and Dismiss', async () => {
  await renderRejectedSubmit();

  expect(getActionLabels()).toEqual(['Retry', 'Dismiss']);
});

test('Retry opens Submit confirmation', async () => {
  const app = await renderRejectedSubmit();

  await pressButton('Retry');

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'SubmitConfirmation',
    params: { checklistId: 'checklist-1' },
  });
});

test('Dismiss removes the submit after a confirmation', async () => {
  await renderRejectedSubmit();

  await pressButton('Dismiss');
  await pressButton('Discard');

  expect(await waitForStatus('All synced')).toBeOnTheScreen();
});

test('a submit that was rejected with its answers stays listed after they are retried', async () => {
  const app = await renderSyncScreen({ isOnline: false });
  await answerRequiredQuestions(app);
  await submitFirstChecklist(app);
  app.server.rejectItem = () => ({ code: 'invalid_payload', reason: 'The answer is not valid' });
  await app.setOnline(true);
  await waitForStatus('Needs attention (5)');
  app.server.rejectItem = null;

  await pressButton('Retry');

  await waitForStatus('Needs attention (1)');
  expect(screen.getByText('Your sign-off was not recorded')).toBeOnTheScreen();
});
