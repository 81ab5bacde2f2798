import { screen } from '@testing-library/react-native';

import { pressButton, signIn } from '@/tests/support/app/actions';
import { renderApp } from '@/tests/support/app/renderApp';
import {
  createFakeServer,
  createFakeServerWithProject,
} from '@/tests/support/fakeServer/fakeServer';
import { buildChecklist, buildProject } from '@/tests/support/fakeServer/records';

const SERVER_ERROR = { status: 500, body: 'Internal Server Error' };
const NO_MEMBERSHIP_TITLE = 'No projects shared with you yet';

/** The first page ends with the first of the project's two checklists. */
async function renderFirstSync(interceptRequest) {
  const server = Object.assign(createFakeServerWithProject(), { pageSize: 5, interceptRequest });
  const app = await renderApp({ server, isSignedIn: false });
  await signIn();
  return app;
}

async function renderInterruptedPull() {
  const app = await renderFirstSync((request) => isSecondPageRequest(request) && SERVER_ERROR);
  await screen.findByText('Copying was interrupted');
  return app;
}

async function renderWithoutMembership() {
  const app = await renderApp({ server: createFakeServer(), isSignedIn: false });
  await signIn();
  await screen.findByText(NO_MEMBERSHIP_TITLE);
  return app;
}

function isSecondPageRequest({ query }) {
  return query.get('since') === '5';
}

function isImageRequest({ path }) {
  return path.startsWith('/reference-images/');
}

test('counts the checklists pulled so far', async () => {
  await renderFirstSync((request) => isSecondPageRequest(request) && new Promise(() => {}));

  expect(await screen.findByText('1/2')).toBeOnTheScreen();
  expect(screen.getByText('Getting you ready to work offline')).toBeOnTheScreen();
});

test('waits for the reference images after the pull', async () => {
  await renderFirstSync((request) => isImageRequest(request) && new Promise(() => {}));

  expect(await screen.findByText('2/2')).toBeOnTheScreen();
  expect(screen.getByText('0/1')).toBeOnTheScreen();
});

test('an interruption shows its cause and the progress made', async () => {
  await renderInterruptedPull();

  expect(screen.getByText(/^The server had a problem/)).toBeOnTheScreen();
  expect(await screen.findByText('1/2')).toBeOnTheScreen();
});

test('Try again finishes an interrupted sync', async () => {
  const app = await renderInterruptedPull();
  app.server.interceptRequest = null;

  await pressButton('Try again');

  expect(await screen.findByText('Harbor Clinic')).toBeOnTheScreen();
});

test('a restart keeps the progress made', async () => {
  const app = await renderInterruptedPull();
  await app.setOnline(false);

  await app.restart();

  expect(await screen.findByText('1/2')).toBeOnTheScreen();
});

test('a failed image download does not block the projects', async () => {
  await renderFirstSync((request) => isImageRequest(request) && SERVER_ERROR);
  await screen.findByText(/^Some reference images did not download/);

  await pressButton('Go to projects');

  expect(await screen.findByText('Harbor Clinic')).toBeOnTheScreen();
});

describe('without a membership', () => {
  test('Check again opens a project that was shared meanwhile', async () => {
    const app = await renderWithoutMembership();
    app.server.addRecords({ projects: [buildProject()] });

    await pressButton('Check again');

    expect(await screen.findByText('Harbor Clinic')).toBeOnTheScreen();
  });

  test('Check again shows progress until the last page of a new project', async () => {
    const app = await renderWithoutMembership();
    app.server.addRecords({ projects: [buildProject()], checklists: [buildChecklist()] });
    app.server.pageSize = 1;
    app.server.interceptRequest = ({ query }) =>
      query.get('since') === '1' && new Promise(() => {});

    await pressButton('Check again');

    expect(await screen.findByText('50%')).toBeOnTheScreen();
  });

  test('Check again reports a lost connection', async () => {
    const app = await renderWithoutMembership();
    await app.setOnline(false);

    await pressButton('Check again');

    expect(await screen.findByText('Not refreshed. Could not reach the server.')).toBeOnTheScreen();
  });

  test('Check again reports a server error', async () => {
    const app = await renderWithoutMembership();
    app.server.interceptRequest = () => SERVER_ERROR;

    await pressButton('Check again');

    expect(await screen.findByText('Not refreshed. The server had a problem.')).toBeOnTheScreen();
  });

  test('Use another email returns to Sign-in', async () => {
    await renderWithoutMembership();

    await pressButton('Use another email');

    expect(await screen.findByLabelText('Work email')).toHaveDisplayValue('');
  });
});
