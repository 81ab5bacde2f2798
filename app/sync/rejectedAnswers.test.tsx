import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { getAnswers } from '@/lib/answers/answerRows';
import { pressButton } from '@/tests/support/app/actions';
import {
  answerRequiredQuestions,
  saveFirstAnswer,
  saveYesAnswers,
} from '@/tests/support/app/deviceData';
import { getActionLabels, renderSyncScreen, waitForStatus } from '@/tests/support/app/syncScreen';
import { createFakeServerWithProject } from '@/tests/support/fakeServer/fakeServer';
import { buildQuestion, buildTemplate } from '@/tests/support/fakeServer/records';

const CONFLICT = { code: 'newer_answer', reason: 'Newer answer by another team member' };
const REJECTION = { code: 'invalid_payload', reason: 'The answer is not valid' };

/** The server holds the teammate's Yes and has rejected the user's No. It accepts later items. */
async function renderRejectedAnswer(rejection) {
  const app = await renderSyncScreen();
  app.server.addAnswer({ questionId: 'doors', content: 'yes', revisionId: 'teammate-revision' });
  app.server.rejectItem = () => rejection;
  await saveFirstAnswer(app, 'no');
  await app.syncNow();
  await screen.findByText('Ben Ruiz');
  app.server.rejectItem = null;
  return app;
}

async function getFirstValue(app) {
  const answers = await app.runWithSession(({ database }) => getAnswers(database, 'checklist-1'));
  return answers.doors.value;
}

describe('a conflict', () => {
  test('shows the checklist, the question, the reason and both values', async () => {
    await renderRejectedAnswer(CONFLICT);

    const expectedTexts = [
      'Needs attention (1)',
      'AHU-1',
      'Pre-start checks',
      'Doors seal',
      CONFLICT.reason,
      'No',
      'Yes',
    ];
    expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
  });

  test('offers only Use mine and Keep theirs', async () => {
    await renderRejectedAnswer(CONFLICT);

    expect(getActionLabels()).toEqual(['Use mine', 'Keep theirs']);
  });

  test('Use mine replaces the teammate’s revision', async () => {
    const app = await renderRejectedAnswer(CONFLICT);

    await pressButton('Use mine');

    await waitForStatus('All synced');
    expect(app.server.receivedItems.at(-1).payload).toMatchObject({
      content: 'no',
      baseRevisionId: 'teammate-revision',
    });
  });

  test('Keep theirs restores the teammate’s value after a confirmation', async () => {
    const app = await renderRejectedAnswer(CONFLICT);

    await pressButton('Keep theirs');
    await pressButton('Discard');

    await waitForStatus('All synced');
    expect(await getFirstValue(app)).toBe('yes');
  });

  test('a cancelled confirmation keeps the local value', async () => {
    const app = await renderRejectedAnswer(CONFLICT);

    await pressButton('Keep theirs');
    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Keep theirs' })).not.toBeBusy();
    expect(await getFirstValue(app)).toBe('no');
  });

  test('is decided apart from another conflict on the same checklist', async () => {
    const app = await renderSyncScreen();
    app.server.rejectItem = () => CONFLICT;
    await saveYesAnswers(app, ['doors', 'filters']);
    await waitFor(() => expect(screen.getAllByText(CONFLICT.reason)).toHaveLength(2));
    app.server.rejectItem = null;

    await app.user.press(screen.getAllByRole('button', { name: 'Use mine' })[0]);

    expect(await waitForStatus('Needs attention (1)')).toBeOnTheScreen();
  });
});

describe('another rejection', () => {
  test('offers Retry, Dismiss and Copy on an open checklist', async () => {
    await renderRejectedAnswer(REJECTION);

    expect(getActionLabels()).toEqual(['Retry', 'Dismiss', 'Copy to a new answer']);
  });

  test('Retry sends a new item with the original capture time', async () => {
    const app = await renderRejectedAnswer(REJECTION);

    await pressButton('Retry');

    await waitForStatus('All synced');
    const [original, copy] = app.server.receivedItems;
    expect(copy.id).not.toBe(original.id);
    expect(copy.payload).toEqual(original.payload);
  });

  test('Copy to a new answer replaces the server’s revision', async () => {
    const app = await renderRejectedAnswer(REJECTION);

    await pressButton('Copy to a new answer');

    await waitForStatus('All synced');
    expect(app.server.receivedItems.at(-1).payload).toMatchObject({
      content: 'no',
      baseRevisionId: 'teammate-revision',
    });
  });

  test('a failed action is reported and keeps the card', async () => {
    const app = await renderRejectedAnswer(REJECTION);
    app.device.beforeStatement = (sql) => {
      if (sql.startsWith('DELETE FROM outbox')) throw new Error('database or disk is full');
    };

    await pressButton('Retry');

    expect(await screen.findByText('Could not save that. Try again.')).toBeOnTheScreen();
    expect(screen.getByText(REJECTION.reason)).toBeOnTheScreen();
  });

  test('a note of 1,000 characters is selectable and shown in full', async () => {
    const note = 'Bolt loose'.repeat(100);
    const app = await renderSyncScreen();
    app.server.rejectItem = () => REJECTION;

    await saveFirstAnswer(app, note, 'note');

    const { selectable, numberOfLines } = (await screen.findByText(note)).props;
    expect({ selectable, numberOfLines }).toEqual({ selectable: true, numberOfLines: undefined });
  });
});

test.each([
  [REJECTION, ['Retry', 'Dismiss']],
  [CONFLICT, ['Keep theirs']],
])('a submitted checklist offers no new answer for %j', async (rejection, expectedLabels) => {
  const app = await renderRejectedAnswer(rejection);
  app.server.recordSubmit();

  await app.syncNow();

  await waitFor(() => expect(getActionLabels()).toEqual(expectedLabels));
});

describe('rejections with one cause on one checklist', () => {
  async function renderFourRejections() {
    const app = await renderSyncScreen();
    app.server.rejectItem = () => REJECTION;
    await answerRequiredQuestions(app);
    await screen.findByText('Show 1 more');
  }

  test('share a card', async () => {
    await renderFourRejections();

    expect(screen.getAllByText(REJECTION.reason)).toHaveLength(1);
  });

  test('are all listed once the card is expanded', async () => {
    await renderFourRejections();

    await pressButton('Show 1 more');

    expect(await screen.findByText('Record the motor amps')).toBeOnTheScreen();
  });

  test('are dismissed together after a confirmation that counts them', async () => {
    await renderFourRejections();

    await pressButton('Dismiss');
    await screen.findByText('Discard your 4 changes?');
    await pressButton('Discard');

    expect(await waitForStatus('All synced')).toBeOnTheScreen();
  });

  test('are rendered only near the viewport', async () => {
    const questionIds = range(150).map((index) => `question-${index}`);
    const template = buildTemplate({}, { Casing: questionIds.map((id) => buildQuestion(id)) });
    const app = await renderSyncScreen({
      server: createFakeServerWithProject(template),
      isOnline: false,
    });
    app.server.rejectItem = () => REJECTION;
    await saveYesAnswers(app, questionIds);
    await app.setOnline(true);

    await pressButton('Show 147 more');

    await screen.findByText('Question question-4');
    expect(screen.getAllByText(/^Question question-/).length).toBeLessThan(40);
  });
});
