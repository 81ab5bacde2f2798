import { screen } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/app/actions';
import {
  confirmSubmit,
  pressGuardedButton,
  renderChecklist,
  selectChoice,
  withinQuestion,
} from '@/tests/support/app/checklistActions';
import { COMPLETE_ANSWERS, createServerWithAnswers } from '@/tests/support/fakeServer/presets';

const REMOVALS = [
  {
    cause: 'access is removed',
    removeChecklist: (server) => server.updateRecord('projects', 'project-1', { memberIds: [] }),
    rejection: { code: 'access_removed', reason: 'You no longer have access to this project' },
    expectedTitle: 'This project is no longer shared with you',
  },
  {
    cause: 'the checklist is deleted',
    removeChecklist: (server) =>
      server.updateRecord('checklists', 'checklist-1', { deleted: true }),
    rejection: { code: 'checklist_deleted', reason: 'This checklist was deleted' },
    expectedTitle: 'The project team deleted this checklist',
  },
];

describe('a recorded checklist', () => {
  function renderRecordedChecklist() {
    const server = createServerWithAnswers(COMPLETE_ANSWERS);
    server.addAnswer({ questionId: 'doors', field: 'note', content: 'New gasket' });
    server.recordSubmit();
    return renderChecklist({ server });
  }

  test('names its recorded time and its signer', async () => {
    await renderRecordedChecklist();

    expect(screen.getByText(/^Submitted and recorded today at \d+:\d\d [AP]M$/)).toBeVisible();
    expect(screen.getByText(/^Signed off by Ben Ruiz/)).toBeVisible();
  });

  test('shows its values and notes', async () => {
    await renderRecordedChecklist();

    expect(withinQuestion('1.1').getByText('Yes')).toBeVisible();
    expect(withinQuestion('1.1').getByText('New gasket')).toBeVisible();
    expect(withinQuestion('2.2').getByText('12.4 A')).toBeVisible();
    expect(withinQuestion('2.3').getByText('Optional · Not answered')).toBeVisible();
  });

  test('has no control that edits it', async () => {
    await renderRecordedChecklist();

    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.queryByDisplayValue(/./)).toBeNull();
    expect(screen.queryByRole('button', { name: /Submit|Note|Photo|Mark the rest/ })).toBeNull();
  });

  test('can be edited again after the project team reopens it', async () => {
    const app = await renderRecordedChecklist();
    app.server.updateRecord('checklists', 'checklist-1', { status: 'open' });

    await app.syncNow();

    expect(await screen.findByDisplayValue('12.4 A')).toBeVisible();
  });
});

test('the banner of an offline submit changes from waiting to recorded on reconnect', async () => {
  const app = await renderChecklist({
    server: createServerWithAnswers(COMPLETE_ANSWERS),
    isOnline: false,
  });
  await confirmSubmit();
  await pressGuardedButton('Done');
  await app.navigate('Checklist', { checklistId: 'checklist-1' });
  expect(await screen.findByText('Submitted — waiting to be recorded')).toBeVisible();

  await app.setOnline(true);

  expect(await screen.findByText(/^Submitted and recorded/)).toBeVisible();
  expect(screen.getByText(/^Signed off by you/)).toBeVisible();
});

describe.each(REMOVALS)('when $cause', ({ removeChecklist, rejection, expectedTitle }) => {
  test('an unsent answer stays readable below a banner', async () => {
    const app = await renderChecklist({ isOnline: false });
    await selectChoice('1.1', 'No');
    removeChecklist(app.server);
    app.server.rejectItem = () => rejection;

    await app.setOnline(true);

    expect(await screen.findByText(expectedTitle)).toBeVisible();
    expect(withinQuestion('1.1').getByText('No')).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  async function renderRemovedChecklist() {
    const app = await renderChecklist();
    removeChecklist(app.server);
    await app.syncNow();
    return app;
  }

  test('an open checklist without changes is replaced by a notice', async () => {
    await renderRemovedChecklist();

    expect(await screen.findByText('This checklist is no longer available')).toBeVisible();
  });

  test('the notice leads to Projects', async () => {
    const app = await renderRemovedChecklist();

    await pressButton('Back to projects');

    expect(app.getCurrentRoute().name).toBe('Projects');
  });
});
