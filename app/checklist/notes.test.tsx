import { screen, userEvent } from '@testing-library/react-native';

import { fillField } from '@/tests/support/app/actions';
import { renderChecklist, typeDraft, withinQuestion } from '@/tests/support/app/checklistActions';
import { listOutboxItems } from '@/tests/support/app/deviceData';

const NOTE_LABEL = 'Note on 1.1';

function toggleNote() {
  return userEvent.press(withinQuestion('1.1').getByRole('button', { name: 'Note' }));
}

async function renderOpenNote() {
  const app = await renderChecklist({ isOnline: false });
  await toggleNote();
  return app;
}

test('a note is saved without counting as an answer', async () => {
  const app = await renderOpenNote();

  await fillField(NOTE_LABEL, 'Gasket is torn');

  expect(await listOutboxItems(app)).toMatchObject([
    { payload: { field: 'note', content: 'Gasket is torn' } },
  ]);
  expect(screen.getByTestId('checklist-progress')).toHaveTextContent('0/4');
});

test('Note closes an empty note', async () => {
  await renderOpenNote();

  await toggleNote();

  expect(screen.queryByLabelText(NOTE_LABEL)).toBeNull();
});

test('Note never hides a note that has text', async () => {
  await renderOpenNote();
  await typeDraft(NOTE_LABEL, 'Gasket is torn');

  await toggleNote();

  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Gasket is torn');
});

test('a stored note stays open when the user deletes its text', async () => {
  const app = await renderChecklist();
  app.server.addAnswer({ questionId: 'doors', field: 'note', content: 'Gasket is torn' });
  await app.syncNow();
  await screen.findByDisplayValue('Gasket is torn');

  await typeDraft(NOTE_LABEL, '');

  expect(await screen.findByText('No note')).toBeVisible();
  expect(screen.getByLabelText(NOTE_LABEL)).toBeVisible();
});

test.each([
  [NOTE_LABEL, 1000],
  ['Record the motor amps', 2000],
])('input to "%s" stops at %d characters', async (label, maxLength) => {
  const app = await renderOpenNote();
  await typeDraft(label, 'a'.repeat(maxLength - 1));

  await app.user.type(screen.getByLabelText(label), 'bc');

  expect(screen.getByLabelText(label)).toHaveDisplayValue(/ab$/);
  expect(screen.getByText(`Limit reached · ${maxLength}/${maxLength}`)).toBeVisible();
});

test.each([
  ['an emoji that the limit splits', `${'a'.repeat(999)}🔧`, 'a'.repeat(999)],
  ['a pasted U+0000', 'Torn\0 gasket', 'Torn gasket'],
])('a note with %s is saved as well-formed text', async (_, text, expectedContent) => {
  const app = await renderOpenNote();

  await fillField(NOTE_LABEL, text);

  expect(await listOutboxItems(app)).toMatchObject([{ payload: { content: expectedContent } }]);
});
