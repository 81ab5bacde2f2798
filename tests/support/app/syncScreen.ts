import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

export async function renderSyncScreen(options?) {
  const app = await renderApp(options);
  await app.navigate('Tabs', { screen: 'Sync' });
  return app;
}

export function waitForStatus(name: string) {
  return screen.findByRole('heading', { name });
}

export function getActionLabels(): string[] {
  return screen
    .getAllByText(/^(Use mine|Keep theirs|Retry|Dismiss|Copy to a new answer|Remove photo)$/)
    .map((label) => label.props.children);
}
