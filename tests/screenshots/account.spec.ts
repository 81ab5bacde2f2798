import { queueOfflineAnswers } from '@/tests/support/browser/checklistActions';
import { openSync } from '@/tests/support/browser/navigationActions';
import { test } from '@/tests/support/browser/screenshotTest';

test('sign-out', async ({ app, captureState }) => {
  await app.tapTab('Account');
  await captureState('normal', app.getText(/^[\d.]+ [KM]B$/));

  await app.tapButton('Sign out');
  await captureState('sign-out-confirmation', app.getHeading('Sign out?'));

  await app.tapButton('Stay signed in');
  await app.tapTab('Projects');
  await queueOfflineAnswers(app);
  await openSync(app);
  await app.tapTab('Account');
  await app.tapButton('Sign out');
  await captureState('sign-out-blocked', app.getHeading('2 changes have not been sent'));

  await app.getField('Type DISCARD to confirm').fill('DISCARD');
  await captureState('discard-typed', app.getButton('Discard and sign out'));
});
