import { expect } from '@playwright/test';

import { queueOfflineAnswers } from '@/tests/support/browser/checklistActions';
import { test } from '@/tests/support/browser/screenshotTest';

test.describe(() => {
  test.use({ hasAllProjects: true });

  test('list', async ({ app, faultProxy, captureState }) => {
    await captureState('list-all-synced', app.getButton(/^Alder Street/));

    await app.setOnline(false);
    await captureState('offline', app.getText('Offline. Showing your sync'));

    await queueOfflineAnswers(app);
    await app.launch();
    await captureState('continue-and-changes-waiting', app.getButton(/^Continue/));

    faultProxy.addRule({ fault: { kind: 'reject_item' } });
    await app.setOnline(true);
    await captureState('needs-attention', app.getButton('Needs attention (1)'));
  });
});

test('removed project', async ({ app, demo, captureState }) => {
  await demo.removeMembers();
  await app.triggerSync();
  await captureState('project-removed-notice', app.getText('Project removed'));

  await app.tapButton(/^Dismiss/);
  await expect(app.getText('Project removed')).toBeHidden();
  await captureState('empty', app.getText('No projects yet'));
});
