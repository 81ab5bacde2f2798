import { getChecklistRow, openChecklist } from '@/tests/support/browser/navigationActions';
import {
  createAnswerConflict,
  createRejectedSubmit,
} from '@/tests/support/browser/rejectionActions';
import { test } from '@/tests/support/browser/screenshotTest';

test('confirmation and receipt', async ({ app, captureState }) => {
  await openChecklist(app, 'VAV-3-2');
  await app.tapButton('Submit');
  await captureState('blocked-with-jump-links', app.getText('5 questions to go'));

  await app.tapButton('Close');
  await app.tapButton('Back');
  await app.getField('Search').fill('VAV');
  await getChecklistRow(app, 'VAV-3-1').tap();
  await app.tapButton('Submit');
  await captureState('ready', app.getText('Ready to sign off'));

  await app.setOnline(false);
  await app.tapButton('Sign off and submit');
  await captureState('receipt-waiting', app.getText('It is saved on this phone.'));

  await app.setOnline(true);
  await captureState('receipt-recorded', app.getText('Submitted and recorded'));
});

test('rejected answer', async ({ app, demo, teammate, captureState }) => {
  await createAnswerConflict(app, demo, teammate);
  await app.tapButton('Submit');
  await captureState('blocked-by-rejection', app.getText('1 question to resolve'));
});

test('rejected submit', async ({ app, demo, teammate, captureState }) => {
  await createRejectedSubmit(app, demo, teammate);
  await captureState('receipt-rejected', app.getButton('Open checklist'));
});
