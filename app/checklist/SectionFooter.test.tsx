import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/app/actions';
import { getChoice, renderChecklist, selectChoice } from '@/tests/support/app/checklistActions';
import { listOutboxItems } from '@/tests/support/app/deviceData';
import { createServerWithAnswers } from '@/tests/support/fakeServer/presets';

test("Mark the rest N/A answers only the section's unanswered Yes/No questions", async () => {
  const server = createServerWithAnswers({ guard: 'no' });
  const app = await renderChecklist({ server, isOnline: false });

  await pressButton('Mark the rest N/A in Fans');

  expect(await screen.findByText('1 question marked N/A')).toBeOnTheScreen();
  expect(await listOutboxItems(app)).toMatchObject([
    { payload: { questionId: 'spare', content: 'na' } },
  ]);
});

test('Undo clears the marked questions and keeps an earlier N/A', async () => {
  await renderChecklist({ server: createServerWithAnswers({ doors: 'na' }) });
  await pressButton('Mark the rest N/A in Casing');
  await waitFor(() => expect(getChoice('1.2', 'N/A')).toBeChecked());

  await pressButton('Undo');

  await waitFor(() => expect(getChoice('1.2', 'N/A')).not.toBeChecked());
  expect(getChoice('1.1', 'N/A')).toBeChecked();
});

test('the footer keeps its height when the last answer removes its button', async () => {
  await renderChecklist({ server: createServerWithAnswers({ doors: 'yes' }) });
  const content = screen.getByRole('button', { name: 'Mark the rest N/A in Casing' }).parent;
  await fireEvent(content, 'layout', { nativeEvent: { layout: { width: 400, height: 68 } } });

  await selectChoice('1.2', 'Yes');

  expect(content).not.toHaveTextContent(/Mark the rest/);
  expect(content.parent).toHaveStyle({ minHeight: 68 });
});
