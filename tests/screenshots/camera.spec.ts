import { getThumbnails, tapQuestionButton } from '@/tests/support/browser/checklistActions';
import { openChecklist } from '@/tests/support/browser/navigationActions';
import { test } from '@/tests/support/browser/screenshotTest';

test('permission, capture and deletion', async ({ app, page, captureState }) => {
  await openChecklist(app, 'AHU-02');
  await app.updateSettings({ isAirplaneModeOn: true, cameraPromptResult: 'denied' });
  await tapQuestionButton(app, '1.1', 'Photo');
  await captureState('permission-request', app.getText('Allow camera access'));

  await app.tapButton('Continue');
  await captureState('permission-denied', app.getButton('Open Settings'));

  await app.updateSettings({ cameraPermission: 'granted', isStorageLow: true });
  await captureState('low-storage', app.getText('Storage is low'));

  await app.tapButton(/^Dismiss/);
  await app.getControl('switch', 'Torch').tap();
  await captureState('viewfinder-with-torch', page.getByRole('switch', { checked: true }));

  await app.updateSettings({ shouldFailNextCapture: true });
  await app.tapButton('Take photo');
  await captureState('failed-capture', app.getText('No photo was taken'));

  await app.tapButton('Take photo');
  await captureState('review', app.getButton('Keep'));

  await app.tapButton('Keep');
  await getThumbnails(app, 'waiting to upload').tap();
  await captureState('photo-viewer', page.getByRole('img', { name: 'Photo 1 of 1' }));

  await app.tapButton('Delete photo');
  await captureState('delete-confirmation', app.getHeading('Delete this photo?'));
});
