import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton, waitForRoute } from '@/tests/support/app/actions';
import { failStatements } from '@/tests/support/app/databaseFaults';
import { createServerWithTwoTypes } from '@/tests/support/app/projectDetail';
import { renderApp } from '@/tests/support/app/renderApp';
import { buildChecklist, buildEquipment, buildProject } from '@/tests/support/fakeServer/records';

/** In project-1, AHU-1 has two checklists and AHU-2 has one. project-2 also has an AHU-2. */
async function renderScanner() {
  const server = createServerWithTwoTypes();
  server.addRecords({
    projects: [buildProject({ id: 'project-2', name: 'Hill School' })],
    equipment: [buildEquipment({ id: 'school-unit', projectId: 'project-2', tag: 'AHU-2' })],
    checklists: [
      buildChecklist({
        id: 'school-checklist',
        projectId: 'project-2',
        equipmentId: 'school-unit',
      }),
    ],
  });
  const app = await renderApp({ server, isOnline: false });
  await app.navigate('Scanner', { projectId: 'project-1' });
  await screen.findByTestId('barcode-scanner');
  return app;
}

async function expectOpenChecklist(app, checklistId) {
  await waitForRoute(app, 'Checklist');
  expect(app.getCurrentRoute().params).toMatchObject({ checklistId });
}

describe('one match', () => {
  test.each(['AHU-2', 'equipment-2', 'https://assets.example.com/units/AHU-2'])(
    '%s opens its checklist',
    async (text) => {
      const app = await renderScanner();

      await app.camera.emitScan(text);

      await expectOpenChecklist(app, 'checklist-2');
    },
  );

  test('Back from the checklist skips the scanner', async () => {
    const app = await renderScanner();
    await app.camera.emitScan('AHU-2');
    await screen.findByText('Doors seal');

    await pressButton('Back');

    expect(app.getCurrentRoute().name).toBe('Projects');
  });
});

describe('several matches', () => {
  test('the chosen checklist opens', async () => {
    const app = await renderScanner();
    await app.camera.emitScan('AHU-1');

    await pressButton(/Safeties/);

    await expectOpenChecklist(app, 'functional-test-1');
  });

  test('another code is ignored while the choice is open', async () => {
    const app = await renderScanner();
    await app.camera.emitScan('AHU-1');
    await screen.findByText('Safeties');

    await app.camera.emitScan('AHU-2');

    expect(app.getCurrentRoute().name).toBe('Scanner');
  });

  test('a code that is still in view does not reopen a dismissed choice', async () => {
    const app = await renderScanner();
    app.device.setTime('2027-01-05T09:00:00Z');
    await app.camera.emitScan('AHU-1');
    await screen.findByText('Safeties');
    app.device.setTime('2027-01-05T09:00:30Z');
    await app.pressBackButton();

    await app.camera.emitScan('AHU-1');

    expect(screen.queryByText('Safeties')).toBeNull();
  });

  test('the same code scans again two seconds after the choice is dismissed', async () => {
    const app = await renderScanner();
    app.device.setTime('2027-01-05T09:00:00Z');
    await app.camera.emitScan('AHU-1');
    await screen.findByText('Safeties');
    await app.pressBackButton();

    app.device.setTime('2027-01-05T09:00:02Z');
    await app.camera.emitScan('AHU-1');

    expect(screen.getByText('Safeties')).toBeOnTheScreen();
  });
});

describe('no match', () => {
  test('the scanned text is shown', async () => {
    const app = await renderScanner();

    await app.camera.emitScan('EF-9');

    expect(await screen.findByText('No match in this project')).toBeOnTheScreen();
    expect(screen.getByText('EF-9')).toBeOnTheScreen();
  });

  test('the next code scans without a tap', async () => {
    const app = await renderScanner();
    await app.camera.emitScan('EF-9');
    await screen.findByText('EF-9');

    await app.camera.emitScan('AHU-2');

    await expectOpenChecklist(app, 'checklist-2');
  });

  test('a scanned URL is not opened, even when its text is pressed', async () => {
    const app = await renderScanner();

    await app.camera.emitScan('https://example.com/manual');
    await app.user.press(await screen.findByText('https://example.com/manual'));

    expect(Linking.openURL).not.toHaveBeenCalled();
  });
});

test('a failed lookup asks for another scan', async () => {
  const app = await renderScanner();
  failStatements(app, /FROM equipment/);

  await app.camera.emitScan('AHU-2');

  expect(await screen.findByText('Scan the tag again.')).toBeOnTheScreen();
});

test('Search instead closes the scanner', async () => {
  const app = await renderScanner();

  await pressButton('Search instead');

  expect(app.getCurrentRoute().name).toBe('Projects');
});
