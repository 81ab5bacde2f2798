import { act, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { RefreshControl } from 'react-native';

import { pressButton } from '@/tests/support/app/actions';
import { getChoice, renderChecklist, withinQuestion } from '@/tests/support/app/checklistActions';
import {
  createServerWithAnswers,
  createServerWithQuestions,
} from '@/tests/support/fakeServer/presets';

test('opens offline with the equipment, the title and the progress', async () => {
  await renderChecklist({ isOnline: false, server: createServerWithAnswers({ doors: 'yes' }) });

  expect(screen.getByText('AHU-1')).toBeVisible();
  expect(screen.getByText('Lobby air handler')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Pre-start checks' })).toBeVisible();
  expect(screen.getByTestId('checklist-progress')).toHaveTextContent('1/4');
});

test('counts the answered required questions of each section', async () => {
  await renderChecklist({ server: createServerWithAnswers({ doors: 'yes', spare: 'yes' }) });

  expect(screen.getByRole('heading', { name: '1 · Casing' }).parent).toHaveTextContent(/1\/2$/);
  expect(screen.getByRole('heading', { name: '2 · Fans' }).parent).toHaveTextContent(/0\/2$/);
});

test('labels only the optional question as optional', async () => {
  await renderChecklist();

  expect(screen.getByTestId('question-2.3')).toContainElement(screen.getByText('Optional'));
});

test('a checklist without required questions is complete', async () => {
  await renderChecklist({ server: createServerWithQuestions(2, { required: false }) });

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
});

test('an opened checklist is offered as Continue on Projects', async () => {
  await renderChecklist();

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Continue.*AHU-1/ })).toBeVisible();
});

test("pull to refresh shows a teammate's answer", async () => {
  const app = await renderChecklist();
  app.server.addAnswer({ questionId: 'doors', content: 'no' });

  await act(() => RefreshControl.latestRef.props.onRefresh());

  await waitFor(() => expect(getChoice('1.1', 'No')).toBeChecked());
});

test('the list passes the first tap to a button while the keyboard is open', async () => {
  await renderChecklist();

  expect(screen.getByTestId('question-list')).toHaveProp('keyboardShouldPersistTaps', 'handled');
});

test.each([
  ['Photo', 'Camera'],
  ['Reference', 'ReferenceViewer'],
])('%s opens %s for its question', async (buttonName, routeName) => {
  const app = await renderChecklist();

  await app.user.press(withinQuestion('1.1').getByRole('button', { name: buttonName }));

  expect(app.getCurrentRoute()).toMatchObject({
    name: routeName,
    params: { checklistId: 'checklist-1', questionId: 'doors' },
  });
});

test('a question without reference images has no Reference button', async () => {
  await renderChecklist();

  expect(withinQuestion('1.2').queryByRole('button', { name: 'Reference' })).toBeNull();
});

test('at ten photos the button explains the limit instead of opening the camera', async () => {
  const app = await renderChecklist();
  range(10).forEach(() => app.server.addPhoto({ questionId: 'doors' }));
  await app.syncNow();

  await pressButton('10 of 10 photos');

  expect(screen.getByText(/A question holds 10 photos/)).toBeOnTheScreen();
  expect(app.getCurrentRoute().name).toBe('Checklist');
});
