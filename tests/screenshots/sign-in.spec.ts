import { expect } from '@playwright/test';

import { REQUEST_TIMEOUT_MS } from '@/lib/api/timeout';
import { queueOfflineAnswers } from '@/tests/support/browser/checklistActions';
import { requestCode, submitCode } from '@/tests/support/browser/navigationActions';
import { test } from '@/tests/support/browser/screenshotTest';

test('email step', async ({ signedOutApp: app, demo, faultProxy, captureState }) => {
  const { email } = demo.contractor;
  await app.launch();
  await captureState('empty', app.getField('Work email'));

  await requestCode(app, 'contractor.example.com');
  await captureState('invalid-email', app.getText('Enter an email address'));

  await app.launch(`bluetag://sign-in?${new URLSearchParams({ email })}`);
  await expect(app.getField('Work email')).toHaveValue(email);
  await captureState('prefilled-by-invitation', app.getField('Work email'));

  const json = { code: 'rate_limited', reason: 'Too many requests' };
  faultProxy.addRule({ fault: { kind: 'json_response', status: 429, json }, maxCount: 1 });
  await app.tapButton('Email me a code');
  await captureState('rate-limited', app.getText('Too many attempts'));

  faultProxy.addRule({ fault: { kind: 'no_response' } });
  await app.tapButton('Email me a code');
  await captureState('sending', app.page.locator('[aria-busy="true"]'));

  await app.setOnline(false);
  await captureState('offline', app.getText('Connect to sign in for the first time'));
});

test('code step', async ({ signedOutApp: app, stack, demo, captureState }) => {
  await app.launch();
  await requestCode(app, demo.contractor.email);
  await captureState('code-step', app.getField('Sign-in code'));

  const code = await stack.mail.waitForCode(demo.contractor.email);
  await submitCode(app, code === '48291736' ? '48291737' : '48291736');
  await captureState('wrong-or-expired-code', app.getText('That code is wrong or has expired.'));
});

test('expired session', async ({ app, captureState }) => {
  await queueOfflineAnswers(app);
  await app.expireSession();
  await app.setOnline(true);
  await captureState('session-expired-with-changes', app.getHeading('Sign in again'));
});

test.describe(() => {
  test.use({ areLongTimersSuspended: false });

  test('timeout', async ({ signedOutApp: app, page, demo, faultProxy, captureState }) => {
    const rule = faultProxy.addRule({ fault: { kind: 'no_response' } });
    await page.clock.install();
    await app.launch();
    await requestCode(app, demo.contractor.email);
    await expect.poll(rule.getAppliedCount).toBe(1);
    await page.clock.fastForward(REQUEST_TIMEOUT_MS);
    await captureState('timeout', app.getButton('Try again'));
  });
});
