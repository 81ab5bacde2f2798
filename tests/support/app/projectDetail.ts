import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServerWithProject } from '@/tests/support/fakeServer/fakeServer';
import { buildChecklist, buildTemplate } from '@/tests/support/fakeServer/records';
import { addVavBoxes } from '@/tests/support/fakeServer/vavBoxes';

import { pressButton } from './actions';
import { renderApp } from './renderApp';

/** Has checklists on AHU-1, AHU-2 and each VAV box, and a functional test on AHU-1. */
export function createServerWithTwoTypes(vavBoxCount = 2) {
  const server = createFakeServerWithProject();
  addVavBoxes(server, vavBoxCount);
  server.addRecords({
    templates: [buildTemplate({ id: 'template-2', title: 'Safeties', kind: 'functional_test' })],
    checklists: [buildChecklist({ id: 'functional-test-1', templateId: 'template-2' })],
  });
  return server;
}

export async function renderProjectDetail({
  server = createServerWithTwoTypes(),
  isOnline = true,
} = {}) {
  const app = await renderApp({ server, isOnline });
  await pressButton(/^Harbor Clinic/);
  await screen.findByRole('radio', { name: 'All' });
  return app;
}

export function getRowTags(): string[] {
  return screen
    .queryAllByLabelText(/, \d+\/\d+/)
    .map((row) => (row.props['aria-label'] ?? row.props.accessibilityLabel).split(',')[0]);
}

export function expectRowTags(expectedTags: string[]) {
  return waitFor(() => expect(getRowTags()).toEqual(expectedTags));
}
