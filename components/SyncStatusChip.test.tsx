import { screen, within } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { pressButton } from '@/tests/support/app/actions';
import { saveYesAnswers } from '@/tests/support/app/deviceData';
import { renderApp } from '@/tests/support/app/renderApp';

test('counts the rejected changes', async () => {
  const app = await renderApp();
  app.server.rejectItem = () => ({ code: 'newer_answer', reason: 'Newer answer' });

  await saveYesAnswers(app, ['doors']);

  expect(await screen.findByText('Needs attention (1)')).toBeOnTheScreen();
});

test('the compact chip shows the count and keeps the whole label as its name', async () => {
  const app = await renderApp({ isOnline: false });
  await saveYesAnswers(app, ['doors', 'filters']);

  await app.navigate('ProjectDetail', { projectId: 'project-1' });

  const chip = await screen.findByRole('button', { name: '2 changes waiting' });
  expect(within(chip).getByText('2')).toBeOnTheScreen();
});

test('opens the Sync tab without stacking a second set of tabs', async () => {
  const app = await renderApp();
  await app.navigate('ProjectDetail', { projectId: 'project-1' });
  await screen.findByText('AHU-1');

  await pressButton('All synced');

  expect(screen.getByRole('tab', { name: 'Sync' })).toBeSelected();
  expect(navigationRef.getRootState().routes).toHaveLength(1);
});
