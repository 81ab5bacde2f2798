import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '@/tests/support/app/actions';
import {
  createServerWithTwoTypes,
  expectRowTags,
  renderProjectDetail,
} from '@/tests/support/app/projectDetail';
import { createFakeServerWithProject } from '@/tests/support/fakeServer/fakeServer';

async function selectLocation(location: string) {
  await pressButton('Filter by location');
  await pressButton(location);
}

test.each([
  ['Open', ['AHU-2', 'VAV-1', 'VAV-2']],
  ['Has a No', ['AHU-2']],
  ['Submitted', ['AHU-1']],
])('%s lists only its checklists', async (name, expectedTags) => {
  const server = createServerWithTwoTypes();
  server.recordSubmit();
  server.addAnswer({ checklistId: 'checklist-2', questionId: 'doors', content: 'no' });
  const app = await renderProjectDetail({ server });

  await app.user.press(screen.getByRole('radio', { name }));

  await expectRowTags(expectedTags);
});

test('a location lists only its checklists', async () => {
  await renderProjectDetail();

  await selectLocation('Level 2');

  await expectRowTags(['VAV-2']);
});

test('a filter shows the matches of a collapsed group', async () => {
  await renderProjectDetail();
  await pressButton(/^VAV boxes/);

  await selectLocation('Level 2');

  await expectRowTags(['VAV-2']);
});

test('an active filter says how many rows it hides', async () => {
  await renderProjectDetail();

  await selectLocation('Level 2');

  expect(await screen.findByText('3 checklists hidden')).toBeOnTheScreen();
});

test('one tap clears the status and the location', async () => {
  const app = await renderProjectDetail();
  await selectLocation('Level 2');
  await app.user.press(screen.getByRole('radio', { name: 'Submitted' }));

  await pressButton('Clear filters');

  await expectRowTags(['AHU-1', 'AHU-2', 'VAV-1', 'VAV-2']);
});

test('a filter that hides every row is named as the cause', async () => {
  const app = await renderProjectDetail();

  await app.user.press(screen.getByRole('radio', { name: 'Has a No' }));

  expect(await screen.findByText('No checklists match these filters')).toBeOnTheScreen();
});

test('the location search leaves only matching locations', async () => {
  await renderProjectDetail();
  await pressButton('Filter by location');

  await fillField('Search locations', 'LEVEL');

  expect(screen.getByRole('button', { name: 'Level 1' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Roof' })).toBeNull();
});

test('a location search without a match says so', async () => {
  await renderProjectDetail();
  await pressButton('Filter by location');

  await fillField('Search locations', 'basement');

  expect(screen.getByText(/^No location matches/)).toBeOnTheScreen();
});

test('a project without locations has no location filter', async () => {
  const server = createFakeServerWithProject();
  server.updateRecord('equipment', 'equipment-1', { location: '' });
  server.updateRecord('equipment', 'equipment-2', { location: '' });

  await renderProjectDetail({ server });

  expect(screen.queryByRole('button', { name: 'Filter by location' })).toBeNull();
});
