import { screen } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/app/actions';
import { DOORS_QUESTION } from '@/tests/support/app/deviceData';
import { renderApp } from '@/tests/support/app/renderApp';

describe.each([
  { routeName: 'Camera', params: DOORS_QUESTION, cameraTestId: 'viewfinder' },
  { routeName: 'Scanner', params: { projectId: 'project-1' }, cameraTestId: 'barcode-scanner' },
])('$routeName', ({ routeName, params, cameraTestId }) => {
  async function renderWithPermission(permission) {
    const app = await renderApp();
    app.camera.permission = permission;
    await app.navigate(routeName, params);
    return app;
  }

  test('the request is explained before the system prompts', async () => {
    const app = await renderWithPermission('undetermined');

    expect(await screen.findByText(/^Bluetag needs the camera to/)).toBeOnTheScreen();
    expect(app.camera.permission).toBe('undetermined');
  });

  test('granting the request starts the camera', async () => {
    await renderWithPermission('undetermined');

    await pressButton('Continue');

    expect(await screen.findByTestId(cameraTestId)).toBeOnTheScreen();
  });

  test.each(['denied', 'undetermined'])(
    'a prompt that ends %s offers Settings',
    async (response) => {
      const app = await renderWithPermission('undetermined');
      app.camera.promptResponse = response;

      await pressButton('Continue');

      expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    },
  );

  test('a denied permission shows an explanation instead of the camera', async () => {
    await renderWithPermission('denied');

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
    expect(screen.queryByTestId(cameraTestId)).toBeNull();
  });

  test('Open Settings opens the system settings', async () => {
    const app = await renderWithPermission('denied');

    await pressButton('Open Settings');

    expect(app.linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a permission granted in Settings starts the camera on return', async () => {
    const app = await renderWithPermission('denied');
    await screen.findByText('Camera access is off');

    app.camera.permission = 'granted';
    await app.setAppState('active');

    expect(await screen.findByTestId(cameraTestId)).toBeOnTheScreen();
  });

  test('a camera that failed starts on Try again', async () => {
    const app = await renderWithPermission('granted');
    await screen.findByTestId(cameraTestId);
    await app.camera.emitError();
    await screen.findByText('The camera didn’t start');

    await pressButton('Try again');

    expect(await screen.findByTestId(cameraTestId)).toBeOnTheScreen();
  });

  test('the Torch switch turns the torch on', async () => {
    const app = await renderWithPermission('granted');

    await app.user.press(await screen.findByRole('switch', { name: 'Torch', checked: false }));

    expect(app.camera.isTorchOn()).toBe(true);
    expect(screen.getByRole('switch', { name: 'Torch' })).toBeChecked();
  });
});
