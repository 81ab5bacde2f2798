import { screen, waitFor } from '@testing-library/react-native';

import { recordChecklistOpened } from '@/lib/checklists/lastOpenedChecklist';
import { pressButton } from '@/tests/support/app/actions';
import { saveYesAnswers } from '@/tests/support/app/deviceData';
import { pullToRefresh } from '@/tests/support/app/pullToRefresh';
import { renderApp } from '@/tests/support/app/renderApp';
import {
  createFakeServer,
  createFakeServerWithProject,
} from '@/tests/support/fakeServer/fakeServer';
import { buildProject } from '@/tests/support/fakeServer/records';
import { addVavBoxes } from '@/tests/support/fakeServer/vavBoxes';

const EMPTY_TITLE = 'No projects yet — ask your project team for an invitation.';

async function removeAccess(app) {
  app.server.updateRecord('projects', 'project-1', { memberIds: [] });
  await app.syncNow();
}

describe('project cards', () => {
  test('a card shows the name, the site and both counts', async () => {
    const server = createFakeServerWithProject();
    addVavBoxes(server, 2);
    server.recordSubmit();

    await renderApp({ server });

    const card = await screen.findByRole('button', { name: /^Harbor Clinic/ });
    expect(card).toHaveTextContent(/Harbor Clinic.*12 Dock Street.*3 open1 submitted/);
  });

  test('a project without checklists shows no progress', async () => {
    const server = createFakeServer();
    server.addRecords({ projects: [buildProject()] });

    await renderApp({ server });

    expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 0 });
  });

  test('a card opens its project offline', async () => {
    await renderApp({ isOnline: false });

    await pressButton(/^Harbor Clinic/);

    expect(await screen.findByText('AHU-1')).toBeOnTheScreen();
  });

  test('pull to refresh lists a newly shared project', async () => {
    const app = await renderApp();
    app.server.addRecords({ projects: [buildProject({ id: 'project-2', name: 'Mill School' })] });

    await pullToRefresh('project-list');

    expect(await screen.findByText('Mill School')).toBeOnTheScreen();
  });

  test('pull to refresh reports a failure', async () => {
    await renderApp({ isOnline: false });

    await pullToRefresh('project-list');

    expect(await screen.findByText('Not refreshed. Could not reach the server.')).toBeOnTheScreen();
  });
});

describe('sync state', () => {
  test('the status chip opens Sync', async () => {
    const app = await renderApp();

    await pressButton('All synced');

    expect(app.getCurrentRoute().name).toBe('Sync');
  });

  test('offline, the time of the last sync is shown', async () => {
    await renderApp({ isOnline: false });

    expect(
      await screen.findByText(/^Offline\. Showing your sync from \d+:\d\d [AP]M\.$/),
    ).toBeOnTheScreen();
  });

  test('a reconnect removes the offline line', async () => {
    const app = await renderApp({ isOnline: false });
    await screen.findByText(/Showing your sync from/);

    await app.setOnline(true);

    await waitFor(() => expect(screen.queryByText(/Showing your sync from/)).toBeNull());
  });

  test('the sync after a reconnect is not shown as a failure', async () => {
    const app = await renderApp({ isOnline: false });
    const { promise, resolve: resumeRequests } = Promise.withResolvers<void>();
    app.server.interceptRequest = () => promise;

    await app.setOnline(true);

    expect(await screen.findByText(/^Reconnecting to the server\./)).toBeOnTheScreen();
    resumeRequests();
  });

  test('a failed refresh is named while the device is online', async () => {
    const app = await renderApp();
    app.server.interceptRequest = () => ({ status: 500, body: '' });

    await app.syncNow();

    expect(
      await screen.findByText(/^The server had a problem\. Showing your sync/),
    ).toBeOnTheScreen();
  });
});

describe('Continue', () => {
  async function relaunchAfterOpeningChecklist() {
    const app = await renderApp();
    await app.runWithSession(({ database }) => recordChecklistOpened(database, 'checklist-2'));
    await saveYesAnswers(app, ['doors'], 'checklist-2');
    await app.restart();
    await screen.findByText('Continue');
    return app;
  }

  test('is absent until a checklist was opened', async () => {
    await renderApp();

    await screen.findByText('Harbor Clinic');

    expect(screen.queryByText('Continue')).toBeNull();
  });

  test('opens the last checklist in one tap from launch', async () => {
    const app = await relaunchAfterOpeningChecklist();

    await pressButton('Continue AHU-2, Pre-start checks, 1/4 answered');

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'Checklist',
      params: { checklistId: 'checklist-2' },
    });
  });

  test('disappears once that checklist is submitted', async () => {
    const app = await relaunchAfterOpeningChecklist();
    app.server.recordSubmit({ checklistId: 'checklist-2' });

    await app.syncNow();

    await waitFor(() => expect(screen.queryByText('Continue')).toBeNull());
  });
});

describe('removed data', () => {
  test('a removed project leaves a notice with its name', async () => {
    await removeAccess(await renderApp());

    expect(await screen.findByText('No longer shared with you: Harbor Clinic.')).toBeOnTheScreen();
  });

  test('Dismiss removes a notice', async () => {
    await removeAccess(await renderApp());

    await pressButton('Dismiss');

    await waitFor(() => expect(screen.queryByText('Project removed')).toBeNull());
  });

  test('deleted checklists share one notice that names the first three', async () => {
    const server = createFakeServerWithProject();
    const checklistIds = addVavBoxes(server, 5);
    const app = await renderApp({ server });
    checklistIds.forEach((id) => server.updateRecord('checklists', id, { deleted: true }));

    await app.syncNow();

    expect(await screen.findByText('5 checklists removed')).toBeOnTheScreen();
    expect(screen.getByText(/VAV-3 Pre-start checks and 2 more\.$/)).toBeOnTheScreen();
  });

  test('a project with a rejected change stays after access is removed', async () => {
    const app = await renderApp();
    app.server.rejectItem = () => ({ code: 'access_removed', reason: 'No access' });
    await saveYesAnswers(app, ['doors']);

    await removeAccess(app);

    expect(
      await screen.findByRole('button', { name: /^Harbor Clinic.*Access removed/ }),
    ).toBeOnTheScreen();
  });
});

describe('no projects', () => {
  test('the empty state asks for an invitation', async () => {
    await removeAccess(await renderApp());

    expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  test('Check again lists a newly shared project', async () => {
    const app = await renderApp();
    await removeAccess(app);
    app.server.addRecords({ projects: [buildProject()] });

    await pressButton('Check again');

    expect(await screen.findByRole('button', { name: /^Harbor Clinic/ })).toBeOnTheScreen();
  });
});
