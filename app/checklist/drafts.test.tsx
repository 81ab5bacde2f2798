import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressTwice } from '@/tests/support/app/actions';
import {
  confirmSubmit,
  renderChecklist,
  scrollQuestionList,
  typeDraft,
} from '@/tests/support/app/checklistActions';
import { fillDisk } from '@/tests/support/app/databaseFaults';
import { listOutboxItems } from '@/tests/support/app/deviceData';
import {
  createServerWithAnswers,
  createServerWithQuestions,
} from '@/tests/support/fakeServer/presets';

const FIELD_LABEL = 'Record the motor amps';
const EXPECTED_ITEM = { payload: { questionId: 'amps', field: 'value', content: '12.4 A' } };

describe('flushing', () => {
  afterEach(() => jest.useRealTimers());

  test('a focused field is saved after the idle delay', async () => {
    const app = await renderChecklist({ isOnline: false });

    await typeDraft(FIELD_LABEL, '12.4 A');

    expect(await screen.findByText(/Saved on this phone/)).toBeVisible();
    expect(await listOutboxItems(app)).toMatchObject([EXPECTED_ITEM]);
  });

  test.each([
    ['blurs the field', () => fireEvent(screen.getByLabelText(FIELD_LABEL), 'blur')],
    ['backgrounds the app', (app) => app.setAppState('background')],
    ['goes back', () => pressButton('Back')],
  ])('the text is saved at once when the user %s', async (_, interruptTyping) => {
    const app = await renderChecklist({ isOnline: false });
    await typeDraft(FIELD_LABEL, '12.4 A');

    await interruptTyping(app);

    expect(await listOutboxItems(app)).toMatchObject([EXPECTED_ITEM]);
  });

  test('the text stays between its commit and the update of the query cache', async () => {
    const app = await renderChecklist({ isOnline: false });
    const { database } = await app.sessionManager.getSession();
    await typeDraft(FIELD_LABEL, '12');
    await screen.findByText(/Saved on this phone/);
    await typeDraft(FIELD_LABEL, '12.4 A');
    // React Query notifies its observers from a timer.
    jest.useFakeTimers();

    await fireEvent(screen.getByLabelText(FIELD_LABEL), 'blur');
    await act(() => database.query('SELECT 1'));

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('12.4 A');
  });

  test('a double tap on Back during the flush leaves only the checklist', async () => {
    const app = await renderChecklist({ isOnline: false });
    await typeDraft(FIELD_LABEL, '12.4 A');

    await pressTwice(screen.getByRole('button', { name: 'Back' }));

    await waitFor(() => expect(app.getCurrentRoute().name).toBe('Projects'));
  });

  test('text that is typed just before Submit is queued ahead of the submit item', async () => {
    const server = createServerWithAnswers({ doors: 'yes', filters: 'yes', guard: 'yes' });
    const app = await renderChecklist({ server, isOnline: false });
    await typeDraft(FIELD_LABEL, '12.4 A');

    await confirmSubmit();

    expect(await listOutboxItems(app)).toMatchObject([EXPECTED_ITEM, { kind: 'submit' }]);
  });

  test('a field that scrolls out of view changes only its own question', async () => {
    const server = createServerWithQuestions(150, { type: 'text' });
    const app = await renderChecklist({ server, isOnline: false });
    await typeDraft('Question q1', '480 V');

    await scrollQuestionList(10_000);

    expect(screen.queryByDisplayValue('480 V')).toBeNull();
    expect(await listOutboxItems(app)).toMatchObject([
      { payload: { questionId: 'q1', content: '480 V' } },
    ]);
  });

  test("text is still queued when a teammate's submit locks the checklist", async () => {
    const app = await renderChecklist();
    app.server.recordSubmit();
    app.server.rejectItem = () => ({ code: 'already_submitted', reason: 'Already submitted' });
    await typeDraft(FIELD_LABEL, '12.4 A');

    await app.syncNow();

    expect(await screen.findByRole('button', { name: 'Needs attention (1)' })).toBeVisible();
    expect(await listOutboxItems(app)).toMatchObject([EXPECTED_ITEM]);
  });
});

describe('while the field is focused', () => {
  test('a finished save does not trim the text', async () => {
    await renderChecklist();

    await typeDraft(FIELD_LABEL, '12.4 ');
    await screen.findByText(/^You, .* · Synced/);

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveProp('value', '12.4 ');
  });

  test("a teammate's pulled text appears only after the blur", async () => {
    const app = await renderChecklist();
    await typeDraft(FIELD_LABEL, '12.4 A');
    await screen.findByText(/^You, .* · Synced/);
    app.server.addAnswer({ questionId: 'amps', content: '13.0 A' });

    await app.syncNow();
    await screen.findByText(/^Ben Ruiz/);
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('12.4 A');
    await fireEvent(screen.getByLabelText(FIELD_LABEL), 'blur');

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('13.0 A');
  });
});

describe('after a failed save', () => {
  async function renderFailedDraft() {
    const server = createServerWithQuestions(150, { type: 'text' });
    const app = await renderChecklist({ server, isOnline: false });
    const freeSpace = await fillDisk(app);
    await app.user.paste(screen.getByLabelText('Question q1'), '480 V');
    await screen.findByText('This text is not saved yet.');
    return { app, freeSpace };
  }

  test('Try again saves the text once there is space', async () => {
    const { app, freeSpace } = await renderFailedDraft();
    await freeSpace();

    await pressButton('Try again');

    expect(await screen.findByText(/Saved on this phone/)).toBeVisible();
    expect(await listOutboxItems(app)).toMatchObject([{ payload: { content: '480 V' } }]);
  });

  test('the text is still there after scrolling away and back', async () => {
    await renderFailedDraft();

    await scrollQuestionList(10_000);
    expect(screen.queryByLabelText('Question q1')).toBeNull();
    await scrollQuestionList(0);

    expect(screen.getByLabelText('Question q1')).toHaveDisplayValue('480 V');
  });

  test('a pull does not replace the text', async () => {
    const { app } = await renderFailedDraft();
    app.server.addAnswer({ questionId: 'q1', content: '208 V' });

    await app.setOnline(true);
    await waitFor(() =>
      expect(screen.getByTestId('checklist-progress')).toHaveTextContent('1/150'),
    );

    expect(screen.getByLabelText('Question q1')).toHaveDisplayValue('480 V');
  });

  test('Submit stays on the checklist and repeats the error', async () => {
    const { app } = await renderFailedDraft();
    await pressButton('Dismiss message');

    await pressButton('Submit');

    expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
    expect(app.getCurrentRoute().name).toBe('Checklist');
  });

  test.each([
    ['Keep editing', 'Checklist'],
    ['Discard and leave', 'Projects'],
  ])('Back asks first, and %s leads to %s', async (buttonName, routeName) => {
    const { app } = await renderFailedDraft();

    await pressButton('Back');
    await pressButton(buttonName);

    expect(app.getCurrentRoute().name).toBe(routeName);
  });
});
