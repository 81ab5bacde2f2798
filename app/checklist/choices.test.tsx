import { screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { LIGHT_THEME } from '@/constants/theme';
import { pressButton } from '@/tests/support/app/actions';
import {
  getChoice,
  renderChecklist,
  selectChoice,
  withinQuestion,
} from '@/tests/support/app/checklistActions';
import { fillDisk } from '@/tests/support/app/databaseFaults';
import { listOutboxItems } from '@/tests/support/app/deviceData';
import { createServerWithAnswers } from '@/tests/support/fakeServer/presets';

const CAPTURED_AT = dayjs().hour(9).minute(40).toISOString();

describe('selecting a choice', () => {
  test.each(['Yes', 'No', 'N/A'])('%s counts as answered', async (label) => {
    await renderChecklist({ isOnline: false });

    await selectChoice('1.1', label);

    expect(screen.getByTestId('checklist-progress')).toHaveTextContent('1/4');
  });

  test('the button is selected only after the commit', async () => {
    const app = await renderChecklist({ isOnline: false });
    const commit = Promise.withResolvers();
    app.device.beforeStatement = (sql) => (sql === 'COMMIT' ? commit.promise : undefined);

    await app.user.press(getChoice('1.1', 'Yes'));
    expect(getChoice('1.1', 'Yes')).not.toBeChecked();
    commit.resolve();

    await waitFor(() => expect(getChoice('1.1', 'Yes')).toBeChecked());
  });

  test('the answer survives a restart offline', async () => {
    const app = await renderChecklist({ isOnline: false });
    await selectChoice('1.1', 'Yes');

    await app.restart();
    await pressButton(/Continue/);

    expect(await screen.findByRole('radio', { checked: true })).toBe(getChoice('1.1', 'Yes'));
  });

  test('a No highlights Note and Photo', async () => {
    await renderChecklist();
    const expectedStyle = { backgroundColor: LIGHT_THEME.colors.primaryContainer };

    await selectChoice('1.1', 'No');

    expect(withinQuestion('1.1').getByRole('button', { name: 'Note' })).toHaveStyle(expectedStyle);
    expect(withinQuestion('1.1').getByRole('button', { name: 'Photo' })).toHaveStyle(expectedStyle);
  });
});

describe('attribution', () => {
  afterEach(() => jest.useRealTimers());

  test('a time becomes "yesterday" when the app returns on the next day', async () => {
    const server = createServerWithAnswers({});
    server.addAnswer({ questionId: 'doors', content: 'yes', capturedAt: CAPTURED_AT });
    const app = await renderChecklist({ server, isOnline: false });
    jest.useFakeTimers({ now: dayjs().add(1, 'day').toDate(), advanceTimers: true });

    await app.setAppState('active');

    expect(screen.getByText('Ben Ruiz, yesterday · Synced')).toBeVisible();
  });

  async function renderOfflineAnswer() {
    const app = await renderChecklist({ isOnline: false });
    app.device.setTime(CAPTURED_AT);
    await selectChoice('1.1', 'Yes');
    return app;
  }

  test('an offline answer shows as saved on the device', async () => {
    await renderOfflineAnswer();

    expect(screen.getByText('You, 9:40 AM · Saved on this phone')).toBeVisible();
  });

  test('an offline answer shows as synced after a reconnect', async () => {
    const app = await renderOfflineAnswer();

    await app.setOnline(true);

    expect(await screen.findByText('You, 9:40 AM · Synced')).toBeVisible();
  });

  test("a teammate's note keeps its own author and state beside the user's answer", async () => {
    const server = createServerWithAnswers({});
    server.addAnswer({
      questionId: 'doors',
      field: 'note',
      content: 'Torn',
      capturedAt: CAPTURED_AT,
    });
    await renderChecklist({ server, isOnline: false });

    await selectChoice('1.1', 'No');

    expect(withinQuestion('1.1').getByText('Ben Ruiz, 9:40 AM · Synced')).toBeVisible();
    expect(withinQuestion('1.1').getByText(/^You, .* · Saved on this phone/)).toBeVisible();
  });

  test('a question names the answer that its current one replaced', async () => {
    const server = createServerWithAnswers({});
    const replacedRevision = { value: 'no', answeredBy: 'user-2', capturedAt: CAPTURED_AT };
    server.addAnswer({
      questionId: 'doors',
      content: 'yes',
      answeredBy: 'user-1',
      replacedRevision,
    });

    await renderChecklist({ server });

    expect(withinQuestion('1.1').getByText('Replaced No by Ben Ruiz, 9:40 AM')).toBeVisible();
  });
});

describe('clearing a choice', () => {
  async function renderClearedAnswer() {
    const app = await renderChecklist({ isOnline: false });
    await selectChoice('1.1', 'No');
    await app.user.press(getChoice('1.1', 'No'));
    await waitFor(() => expect(getChoice('1.1', 'No')).not.toBeChecked());
  }

  test('a tap on the selected button leaves the question unanswered', async () => {
    await renderClearedAnswer();

    expect(screen.getByText('Answer 1.1 cleared')).toBeOnTheScreen();
    expect(screen.getByTestId('checklist-progress')).toHaveTextContent('0/4');
  });

  test('Undo restores the answer', async () => {
    await renderClearedAnswer();

    await pressButton('Undo');

    await waitFor(() => expect(getChoice('1.1', 'No')).toBeChecked());
  });
});

describe('with a full disk', () => {
  async function renderFailedSave() {
    const app = await renderChecklist({ isOnline: false });
    const freeSpace = await fillDisk(app);
    await app.user.press(getChoice('1.1', 'Yes'));
    await screen.findByText('Not saved');
    return { app, freeSpace };
  }

  test('a tap shows an error instead of selecting its button', async () => {
    await renderFailedSave();

    expect(withinQuestion('1.1').getByText('Not saved')).toBeVisible();
    expect(screen.getByText(/This phone may be out of space/)).toBeOnTheScreen();
    expect(getChoice('1.1', 'Yes')).not.toBeChecked();
  });

  test('a tap leaves no partial rows', async () => {
    const { app } = await renderFailedSave();

    expect(await listOutboxItems(app)).toEqual([]);
    expect(
      await app.runWithSession(({ database }) => database.query('SELECT * FROM answers')),
    ).toEqual([]);
  });

  test('the error ends when another edit answers the question', async () => {
    const { freeSpace } = await renderFailedSave();
    await freeSpace();

    await pressButton('Mark the rest N/A in Casing');

    expect(await withinQuestion('1.1').findByText(/Saved on this phone/)).toBeVisible();
  });

  test('the same tap works once there is space', async () => {
    const { freeSpace } = await renderFailedSave();
    await freeSpace();

    await selectChoice('1.1', 'Yes');

    expect(screen.queryByText(/Not saved|out of space/)).toBeNull();
  });
});
