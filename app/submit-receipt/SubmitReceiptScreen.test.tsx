import { screen } from '@testing-library/react-native';

import { createListCriteria } from '@/lib/projects/filterChecklists';
import { pressButton, pressTwice } from '@/tests/support/app/actions';
import {
  confirmSubmit,
  findGuardedButton,
  pressGuardedButton,
  renderChecklist,
  selectChoice,
} from '@/tests/support/app/checklistActions';
import { renderApp } from '@/tests/support/app/renderApp';
import {
  ANSWERS_CHANGED,
  COMPLETE_ANSWERS,
  createServerWithAnswers,
  createServerWithQuestions,
} from '@/tests/support/fakeServer/presets';
import { buildChecklist, buildEquipment } from '@/tests/support/fakeServer/records';

/** Submits checklist-1 offline, above Project detail. */
async function renderReceipt({
  server = createServerWithAnswers(COMPLETE_ANSWERS),
  listCriteria = undefined,
} = {}) {
  const app = await renderApp({ server, isOnline: false });
  await app.navigate('ProjectDetail', { projectId: 'project-1' });
  await app.navigate('Checklist', { checklistId: 'checklist-1', listCriteria });
  await confirmSubmit();
  return app;
}

test('names the signer and tallies the answers', async () => {
  await renderReceipt();

  expect(screen.getByText('Ada Okafor')).toBeVisible();
  expect(screen.getByText('2 Yes · 1 N/A')).toBeVisible();
});

test('changes from waiting to recorded on reconnect', async () => {
  const app = await renderReceipt();
  expect(screen.getByText('Submitted — waiting to be recorded')).toBeVisible();

  await app.setOnline(true);

  expect(await screen.findByText(/^Submitted and recorded today/)).toBeVisible();
});

test('a rejection replaces the receipt with its reason', async () => {
  const app = await renderReceipt();
  app.server.rejectItem = () => ANSWERS_CHANGED;

  await app.setOnline(true);

  expect(await screen.findByText(ANSWERS_CHANGED.reason)).toBeVisible();
  expect(screen.queryByText('Signed off')).toBeNull();
});

test('Done returns to the list', async () => {
  const app = await renderReceipt();

  await pressTwice(await findGuardedButton('Done'));

  expect(app.getCurrentRoute().name).toBe('ProjectDetail');
});

test('after a double tap on Next, Back returns to the list', async () => {
  const app = await renderReceipt();

  await pressTwice(await findGuardedButton('Next: AHU-2'));
  await screen.findByText('Ward air handler');
  await pressButton('Back');

  expect(app.getCurrentRoute().name).toBe('ProjectDetail');
});

test('Next follows the list that the user came from, and passes it on', async () => {
  const server = createServerWithAnswers(COMPLETE_ANSWERS);
  server.addRecords({
    equipment: [buildEquipment({ id: 'equipment-3', tag: 'AHU-3' })],
    checklists: [buildChecklist({ id: 'checklist-3', equipmentId: 'equipment-3' })],
  });
  const listCriteria = { ...createListCriteria('checklist'), query: 'lobby' };
  const app = await renderReceipt({ server, listCriteria });

  await pressGuardedButton('Next: AHU-3');

  expect(app.getCurrentRoute().params).toEqual({ checklistId: 'checklist-3', listCriteria });
});

test('the last open checklist offers no Next', async () => {
  const server = createServerWithAnswers(COMPLETE_ANSWERS);
  server.recordSubmit({ checklistId: 'checklist-2' });

  await renderReceipt({ server });

  expect(screen.getByText('No open checklists are left in this list.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Next/ })).toBeNull();
});

test('two questions are submitted, with the next checklist open, in five taps', async () => {
  await renderChecklist({ server: createServerWithQuestions(2), isOnline: false });

  await selectChoice('1.1', 'Yes');
  await selectChoice('1.2', 'No');
  await pressButton('Submit');
  await pressGuardedButton('Sign off and submit');
  await pressGuardedButton('Next: AHU-2');

  expect(await screen.findByText('Ward air handler')).toBeVisible();
  expect(screen.getByTestId('checklist-progress')).toHaveTextContent('0/2');
});
