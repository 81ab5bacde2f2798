import { startFirstSync } from '@/tests/support/browser/navigationActions';
import { test } from '@/tests/support/browser/screenshotTest';

test.describe(() => {
  test.use({ hasAllProjects: true });

  test('stages', async ({ signedOutApp: app, demo, faultProxy, captureState }) => {
    const fault = { kind: 'no_response' } as const;
    faultProxy.addRule({ fault, pathPrefix: '/sync' });
    await startFirstSync(app, demo.contractor.email);
    await captureState('projects-stage', app.getText(/^0%$/));

    await app.setOnline(false);
    faultProxy.clearRules();
    faultProxy.addRule({ fault, pathPrefix: '/sync', everyNth: 2 });
    await app.setOnline(true);
    await captureState('checklists-stage', app.getText(/^[1-9]\d?%$/));

    await app.setOnline(false);
    await captureState('interrupted', app.getButton('Try again'));

    faultProxy.clearRules();
    faultProxy.addRule({ fault, pathPrefix: '/reference-images', everyNth: 9 });
    await app.setOnline(true);
    await captureState('reference-images-stage', app.getText(/^8\/9$/));
  });
});

test('no membership', async ({ signedOutApp: app, demo, captureState }) => {
  await demo.removeMembers();
  await startFirstSync(app, demo.contractor.email);
  await captureState('no-membership', app.getText('No projects shared with you yet'));
});
