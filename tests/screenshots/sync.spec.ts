import { expect } from '@playwright/test';

import {
  attachPhoto,
  queueOfflineAnswers,
  submitChecklist,
} from '@/tests/support/browser/checklistActions';
import { openChecklist, openSync } from '@/tests/support/browser/navigationActions';
import { createFailedPhoto } from '@/tests/support/browser/rejectionActions';
import { test } from '@/tests/support/browser/screenshotTest';

test('connection states', async ({ app, faultProxy, captureState }) => {
  await app.tapTab('Sync');
  await expect(app.getText('Syncing…')).toBeHidden();
  await captureState('all-synced', app.getHeading('All synced'));

  const outage = faultProxy.addRule({ fault: { kind: 'html_response', status: 502 } });
  await app.tapButton('Sync Now');
  await captureState('failed-refresh', app.getText('Not refreshed.'));

  await app.tapButton('Dismiss message');
  await app.tapTab('Projects');
  await queueOfflineAnswers(app);
  await openSync(app);
  await captureState('waiting-offline', app.getHeading('2 changes waiting'));

  await app.setOnline(true);
  await captureState('waiting-to-retry', app.getText('Trying again at'));

  faultProxy.addRule({ fault: { kind: 'no_response' } });
  outage.remove();
  await app.tapButton('Sync Now');
  await captureState('syncing', app.getText('Syncing…'));

  await app.setOnline(false);
  await app.tapButton('Dismiss message');
  faultProxy.clearRules();
  await app.expireSession();
  await app.setOnline(true);
  await app.tapButton('Close');
  await captureState('sign-in-needed', app.getButton('Sign in again'));
});

test('uploads', async ({ app, captureState }) => {
  await openChecklist(app, 'AHU-03');
  await app.updateSettings({ uploadPauseFraction: 0.6 });
  await attachPhoto(app, '1.1');
  await attachPhoto(app, '1.2');
  await submitChecklist(app);
  await app.tapButton('Done');
  await openSync(app);
  await captureState('uploading', app.getText(/^[1-9]\d* KB of/).first());
});

test('failed photo', async ({ app, faultProxy, captureState }) => {
  await openChecklist(app, 'VAV-3-5');
  await createFailedPhoto(app, faultProxy);
  await openSync(app);
  await captureState('failed-photo', app.getButton('Remove photo'));

  faultProxy.clearRules();
  faultProxy.addRule({ fault: { kind: 'reject_upload' } });
  await app.triggerSync();
  await captureState('rejected-photo', app.getText('The server refused this photo'));
});
