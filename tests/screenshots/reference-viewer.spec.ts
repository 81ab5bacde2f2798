import { scrollToQuestion, tapQuestionButton } from '@/tests/support/browser/checklistActions';
import { openChecklist, startFirstSync } from '@/tests/support/browser/navigationActions';
import { test } from '@/tests/support/browser/screenshotTest';

test('downloaded images', async ({ app, page, captureState }) => {
  await openChecklist(app, 'AHU-02');
  await tapQuestionButton(app, '1.1', 'Reference');
  await captureState('one-image', page.getByRole('img', { name: 'Reference 1 of 1' }));

  await app.tapButton('Close');
  await scrollToQuestion(app, '3.1');
  await tapQuestionButton(app, '3.1', 'Reference');
  await captureState('several-images', page.getByRole('img', { name: 'Reference 1 of 2' }));

  await app.tapButton('Zoom in');
  await captureState('zoomed', app.getButton('Zoom out'));
});

test('missing image', async ({ signedOutApp: app, demo, faultProxy, captureState }) => {
  faultProxy.addRule({ pathPrefix: '/reference-images', fault: { kind: 'drop_request' } });
  await startFirstSync(app, demo.contractor.email);
  await app.tapButton('Go to projects');
  await openChecklist(app, 'AHU-02');
  await app.setOnline(false);
  await tapQuestionButton(app, '1.1', 'Reference');
  await captureState('not-available-offline', app.getText('Image not available offline'));
});
