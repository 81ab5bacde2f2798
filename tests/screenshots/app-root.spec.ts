import { openProject } from '@/tests/support/browser/navigationActions';
import { test } from '@/tests/support/browser/screenshotTest';

test('splash', async ({ signedOutApp: app, context, page, captureState }) => {
  // The database cannot open while the request for SQLite's module is pending.
  await context.route('**/*.wasm', () => {});
  await app.launch();
  await captureState('splash', page.getByRole('progressbar', { name: 'Opening Bluetag' }));
});

test('database failure', async ({ app, captureState }) => {
  await app.updateSettings({ shouldFailDatabaseOpen: true });
  await app.launch();
  await captureState('database-failed-to-open', app.getText('Your work could not be opened'));
});

test.describe(() => {
  test.use({ expectedErrorPattern: /shouldFailRender/ });

  test('render failure', async ({ app, captureState }) => {
    await app.updateSettings({ cameraPermission: 'granted', shouldFailRender: true });
    await openProject(app);
    await app.tapButton('Scan a tag');
    await captureState('unexpected-error', app.getButton('Restart Bluetag'));
  });
});
