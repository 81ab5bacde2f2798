import { screen } from '@testing-library/react-native';

import { saveYesAnswers } from '@/tests/support/app/deviceData';
import { renderProjectDetail } from '@/tests/support/app/projectDetail';
import { createFakeServerWithProject } from '@/tests/support/fakeServer/fakeServer';

import { getStatusBadge } from './statusBadge';

test('a row shows the tag, No count, status, title, name, location and progress', async () => {
  const server = createFakeServerWithProject();
  server.addAnswer({ questionId: 'doors', content: 'no' });
  server.addAnswer({ questionId: 'filters', content: 'yes' });

  await renderProjectDetail({ server });

  expect(await screen.findByRole('button', { name: /^AHU-1,/ })).toHaveTextContent(
    ['AHU-1', '1 No', 'In progress', 'Pre-start checks', '2/4', 'Lobby air handler · Roof'].join(
      '',
    ),
  );
});

test('a 70-character tag is not truncated', async () => {
  const tag = 'AHU_'.padEnd(70, '0');
  const server = createFakeServerWithProject();
  server.updateRecord('equipment', 'equipment-1', { tag });

  await renderProjectDetail({ server });

  expect((await screen.findByText(tag)).props.numberOfLines).toBeUndefined();
});

test('a name that repeats the tag is left out', async () => {
  const server = createFakeServerWithProject();
  server.updateRecord('equipment', 'equipment-1', { name: 'AHU-1' });

  await renderProjectDetail({ server });

  expect(await screen.findAllByText(/AHU-1/)).toHaveLength(1);
});

test('a row with a rejected change needs attention', async () => {
  const app = await renderProjectDetail();
  app.server.rejectItem = () => ({ code: 'invalid_payload', reason: 'Not valid' });

  await saveYesAnswers(app, ['doors']);

  expect(await screen.findByRole('button', { name: /^AHU-1,.*Needs attention/ })).toBeOnTheScreen();
});

test.each([
  ['Not started', {}],
  ['In progress', { answeredCount: 1 }],
  ['In progress', { noCount: 1 }],
  ['Ready to submit', { answeredCount: 4 }],
  ['Not sent yet', { lock: 'submitted_pending' }],
  ['Recorded', { lock: 'submitted_recorded' }],
  ['Read-only', { lock: 'access_removed' }],
  ['Deleted', { lock: 'deleted' }],
])('the badge is %s for %j', (expectedLabel, overrides) => {
  const checklist = { lock: null, answeredCount: 0, requiredCount: 4, noCount: 0, ...overrides };

  expect(getStatusBadge(checklist, false).label).toBe(expectedLabel);
});
