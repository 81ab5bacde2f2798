import { act, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { fillField, pressButton } from '@/tests/support/app/actions';
import { saveYesAnswers } from '@/tests/support/app/deviceData';
import {
  createServerWithTwoTypes,
  expectRowTags,
  getRowTags,
  renderProjectDetail,
} from '@/tests/support/app/projectDetail';
import { pullToRefresh } from '@/tests/support/app/pullToRefresh';
import { createFakeServerWithProject } from '@/tests/support/fakeServer/fakeServer';

afterEach(() => jest.useRealTimers());

describe('segments', () => {
  test('Checklists opens first, offline', async () => {
    await renderProjectDetail({ isOnline: false });

    await expectRowTags(['AHU-1', 'AHU-2', 'VAV-1', 'VAV-2']);
  });

  test('Functional Tests lists only functional tests', async () => {
    const app = await renderProjectDetail();

    await app.user.press(screen.getByRole('tab', { name: 'Functional Tests' }));

    expect(await screen.findByText('Safeties')).toBeOnTheScreen();
    await expectRowTags(['AHU-1']);
  });

  test('an empty segment says that the project has none of that kind', async () => {
    const app = await renderProjectDetail({ server: createFakeServerWithProject() });

    await app.user.press(screen.getByRole('tab', { name: 'Functional Tests' }));

    expect(await screen.findByText('No functional tests yet')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('a tag fragment leaves only matching rows, under their type', async () => {
    await renderProjectDetail();

    await fillField('Search', 'av-');

    await expectRowTags(['VAV-1', 'VAV-2']);
    expect(screen.getAllByText('VAV boxes')[0]).toBeOnTheScreen();
    expect(screen.queryByText('Air handlers')).toBeNull();
  });

  test('a tag typed without its separators matches', async () => {
    await renderProjectDetail();

    await fillField('Search', 'vav 2');

    await expectRowTags(['VAV-2']);
  });

  test('Clear search restores every row', async () => {
    await renderProjectDetail();
    await fillField('Search', 'ward');
    await expectRowTags(['AHU-2']);

    await pressButton('Clear search');

    await expectRowTags(['AHU-1', 'AHU-2', 'VAV-1', 'VAV-2']);
  });

  test('a search without a match repeats the query', async () => {
    await renderProjectDetail();

    await fillField('Search', 'boiler');

    expect(await screen.findByText('No checklists match “boiler”')).toBeOnTheScreen();
  });

  test('matches in the other segment are one tap away', async () => {
    await renderProjectDetail();
    await fillField('Search', 'safeties');

    await pressButton('Show 1 functional test');

    await expectRowTags(['AHU-1']);
  });

  test('a new search scrolls to the top', async () => {
    await renderProjectDetail();
    ScrollView.prototype.scrollTo.mockClear();

    await fillField('Search', 'vav');

    await waitFor(() =>
      expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 })),
    );
  });

  test('rows receive the first tap while the keyboard is open', async () => {
    await renderProjectDetail();

    expect(screen.getByTestId('checklist-list')).toHaveProp('keyboardShouldPersistTaps', 'handled');
  });
});

describe('type groups', () => {
  test('a press on a header collapses its group', async () => {
    await renderProjectDetail();

    await pressButton('VAV boxes, 0 of 2 submitted');

    await expectRowTags(['AHU-1', 'AHU-2']);
  });

  test('a group of 400 starts collapsed', async () => {
    await renderProjectDetail({ server: createServerWithTwoTypes(400) });

    expect(
      await screen.findByRole('button', { name: 'VAV boxes, 0 of 400 submitted' }),
    ).toBeCollapsed();
    await expectRowTags(['AHU-1', 'AHU-2']);
  });

  test('an expanded group of 400 renders only the rows near the viewport', async () => {
    await renderProjectDetail({ server: createServerWithTwoTypes(400) });

    await pressButton(/^VAV boxes/);

    await screen.findByText('VAV-1');
    expect(getRowTags().length).toBeLessThan(40);
  });

  test('a search shows the matches of a collapsed group', async () => {
    await renderProjectDetail();
    await pressButton(/^VAV boxes/);

    await fillField('Search', '-2');

    await expectRowTags(['AHU-2', 'VAV-2']);
  });

  test('a group is collapsed again after a search', async () => {
    await renderProjectDetail();
    await pressButton(/^VAV boxes/);
    await fillField('Search', '-2');

    await pressButton('Clear search');

    await expectRowTags(['AHU-1', 'AHU-2']);
  });
});

describe('navigation', () => {
  test('a row opens its checklist with the criteria of the list', async () => {
    const app = await renderProjectDetail();
    await fillField('Search', 'vav');
    await app.user.press(screen.getByRole('radio', { name: 'Open' }));

    await pressButton(/^VAV-2,/);

    expect(app.getCurrentRoute().params).toEqual({
      checklistId: 'checklist-vav-2',
      listCriteria: { kind: 'checklist', query: 'vav', status: 'open', location: null },
    });
  });

  test('the scan button opens the scanner for this project', async () => {
    const app = await renderProjectDetail();

    await pressButton('Scan a tag');

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'Scanner',
      params: { projectId: 'project-1' },
    });
  });

  test('a scanned checklist opens in three taps from launch, when its unit has several', async () => {
    const app = await renderProjectDetail({ isOnline: false });

    await pressButton('Scan a tag');
    await screen.findByTestId('barcode-scanner');
    await app.camera.emitScan('AHU-1');
    await pressButton(/Safeties/);

    expect(app.getCurrentRoute().params).toMatchObject({ checklistId: 'functional-test-1' });
  });

  test('the list keeps its state through ten minutes on a checklist', async () => {
    await renderProjectDetail();
    await pressButton(/^VAV boxes/);
    jest.useFakeTimers();
    await pressButton(/^AHU-1,/);
    await act(() => jest.advanceTimersByTimeAsync(600_000));

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^VAV boxes/ })).toBeCollapsed();
  });

  test('a row shows an answer after the user returns from its checklist', async () => {
    const app = await renderProjectDetail({ isOnline: false });
    await pressButton(/^AHU-1,/);
    await saveYesAnswers(app, ['doors']);

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^AHU-1,.*1\/4/ })).toBeOnTheScreen();
  });
});

describe('changes on the server', () => {
  test('pull to refresh shows a teammate’s submit', async () => {
    const app = await renderProjectDetail();
    app.server.recordSubmit();

    await pullToRefresh('checklist-list');

    expect(await screen.findByText('Recorded')).toBeOnTheScreen();
  });

  test('a project that is removed while open says so', async () => {
    const app = await renderProjectDetail();
    app.server.updateRecord('projects', 'project-1', { memberIds: [] });

    await app.syncNow();

    expect(await screen.findByText('This project is no longer shared with you')).toBeOnTheScreen();
  });

  test('a project that is kept after access was removed links to Sync', async () => {
    const app = await renderProjectDetail();
    app.server.rejectItem = () => ({ code: 'access_removed', reason: 'No access' });
    app.server.updateRecord('projects', 'project-1', { memberIds: [] });
    await saveYesAnswers(app, ['doors']);

    await pressButton('Resolve in Sync');

    expect(app.getCurrentRoute().name).toBe('Sync');
  });
});
