import { screen } from '@testing-library/react-native';

import { pressButton, pressTwice } from '@/tests/support/app/actions';
import {
  findGuardedButton,
  pressGuardedButton,
  renderChecklist,
  selectChoice,
} from '@/tests/support/app/checklistActions';
import { fillDisk } from '@/tests/support/app/databaseFaults';
import { listOutboxItems } from '@/tests/support/app/deviceData';
import {
  COMPLETE_ANSWERS,
  createServerWithAnswers,
  createServerWithQuestions,
  NEWER_ANSWER,
} from '@/tests/support/fakeServer/presets';

const SUBMIT_LABEL = 'Sign off and submit';

async function openConfirmation() {
  await pressButton('Submit');
  await screen.findByRole('heading', { name: 'Sign off' });
}

async function renderConfirmation({
  server = createServerWithAnswers(COMPLETE_ANSWERS),
  isOnline = false,
} = {}) {
  const app = await renderChecklist({ server, isOnline });
  await openConfirmation();
  return app;
}

describe('blocked', () => {
  test('lists the unanswered required questions and disables the button', async () => {
    await renderConfirmation({ server: createServerWithAnswers({ doors: 'yes', guard: 'yes' }) });

    expect(screen.getByText('2 questions to go')).toBeVisible();
    expect(screen.getByRole('button', { name: /Filters are clean/ })).toBeVisible();
    expect(screen.getByRole('button', { name: /Record the motor amps/ })).toBeVisible();
    expect(screen.getByRole('button', { name: SUBMIT_LABEL })).toBeDisabled();
  });

  test('a jump link returns to its question among 150', async () => {
    const app = await renderConfirmation({ server: createServerWithQuestions(150) });

    await app.user.press(screen.getByText('Question q140'));

    expect(await screen.findByTestId('question-1.140')).toBeVisible();
  });

  test('a rejected answer blocks a complete checklist with its reason', async () => {
    const app = await renderChecklist({ server: createServerWithAnswers(COMPLETE_ANSWERS) });
    app.server.rejectItem = () => NEWER_ANSWER;
    await selectChoice('1.1', 'N/A');

    await openConfirmation();

    expect(await screen.findByRole('button', { name: /Doors seal.*Newer answer/ })).toBeVisible();
    expect(screen.getByRole('button', { name: SUBMIT_LABEL })).toBeDisabled();
  });

  test('a second visit is ready once the missing question is answered', async () => {
    await renderConfirmation({ server: createServerWithQuestions(1) });
    await pressButton(/Question q1/);
    await selectChoice('1.1', 'Yes');

    await openConfirmation();

    expect(screen.getByText('Ready to sign off')).toBeVisible();
  });
});

describe('ready', () => {
  test('tallies the choices and photos', async () => {
    const server = createServerWithAnswers({ ...COMPLETE_ANSWERS, amps: 'no' });
    server.addPhoto({ questionId: 'doors' });

    await renderConfirmation({ server });

    expect(screen.getByTestId('answer-tally')).toHaveTextContent('2Yes0No1N/A1Photo');
  });

  test('lists each No with its note', async () => {
    const server = createServerWithAnswers({ ...COMPLETE_ANSWERS, guard: 'no' });
    server.addAnswer({ questionId: 'guard', field: 'note', content: 'Two bolts missing' });

    await renderConfirmation({ server });

    expect(screen.getByRole('button', { name: /Belt guard.*Two bolts missing/ })).toBeVisible();
  });

  test('a double tap queues one submit with the reviewed answers', async () => {
    const app = await renderConfirmation();
    const answers = Object.entries(COMPLETE_ANSWERS).map(([questionId, value]) => ({
      questionId,
      value,
    }));

    await pressTwice(await findGuardedButton(SUBMIT_LABEL));

    expect(await listOutboxItems(app)).toMatchObject([{ kind: 'submit', payload: { answers } }]);
    expect(screen.queryByText(/Not signed off/)).toBeNull();
  });

  test('a double tap on Submit opens one confirmation', async () => {
    const app = await renderChecklist();

    await pressTwice(screen.getByRole('button', { name: 'Submit' }));
    await pressButton('Close');

    expect(app.getCurrentRoute().name).toBe('Checklist');
  });

  test('a full disk shows an error', async () => {
    await fillDisk(await renderConfirmation());

    await pressGuardedButton(SUBMIT_LABEL);

    expect(await screen.findByText(/Not signed off/)).toBeOnTheScreen();
  });

  test('a submit that failed on a full disk works once there is space', async () => {
    const freeSpace = await fillDisk(await renderConfirmation());
    await pressGuardedButton(SUBMIT_LABEL);
    await screen.findByText(/Not signed off/);
    await freeSpace();

    await pressGuardedButton(SUBMIT_LABEL);

    expect(await screen.findByRole('heading', { name: 'Signed off' })).toBeVisible();
  });
});

describe('when a teammate acts during the review', () => {
  async function renderChangedReview() {
    const app = await renderConfirmation({ isOnline: true });
    app.server.addAnswer({ questionId: 'filters', content: 'no' });
    await app.syncNow();
    await screen.findByText('Answers changed just now');
    return app;
  }

  test('a changed answer is shown and disables the button', async () => {
    await renderChangedReview();

    expect(
      screen.getByRole('button', { name: /Filters.*Was: Yes.*Now: No.*Ben Ruiz/ }),
    ).toBeVisible();
    expect(screen.getByRole('button', { name: SUBMIT_LABEL })).toBeDisabled();
  });

  test('the submit carries the changed answer after the user acknowledges it', async () => {
    const app = await renderChangedReview();

    await pressButton('I have checked');
    await pressGuardedButton(SUBMIT_LABEL);
    await screen.findByText(/^Submitted and recorded/);

    expect(app.server.receivedItems[0].payload.answers).toContainEqual({
      questionId: 'filters',
      value: 'no',
      note: null,
    });
  });

  test('their submit is shown and disables the button', async () => {
    const app = await renderConfirmation({ isOnline: true });
    app.server.recordSubmit();

    await app.syncNow();

    expect(await screen.findByText(/^Signed off by Ben Ruiz/)).toBeVisible();
    expect(screen.getByRole('button', { name: SUBMIT_LABEL })).toBeDisabled();
  });
});
