import { expect } from '@playwright/test';

import type { AppDriver } from '@/tests/support/browser/AppDriver';
import { test } from '@/tests/support/browser/browserTest';
import { submitCode } from '@/tests/support/browser/navigationActions';
import { createProject } from '@/tests/support/stack/projects';

/** Invites a new user, and follows the mailed link to the page that holds the app's link. */
async function fetchInvitation({ stack, page }: AppDriver) {
  const { members } = await createProject(stack, { memberCount: 1 });
  const { email } = members[0]!;
  await page.goto(await stack.mail.waitForInviteUrl(email));
  const link = await page.getByRole('link', { name: 'Open Bluetag' }).getAttribute('href');
  return { email, link: link! };
}

test('an invitation link leads to the project without typing an address', async ({
  signedOutApp: app,
  stack,
}) => {
  const { email, link } = await fetchInvitation(app);

  await app.launch(link);

  await expect(app.getField('Work email')).toHaveValue(email);
  await app.tapButton('Email me a code');
  await submitCode(app, await stack.mail.waitForCode(email));
  await expect(app.getButton(/^Harbor Clinic/)).toBeVisible();
});

test('an invitation link prefills the address in a running app', async ({
  signedOutApp: app,
  page,
}) => {
  const { email, link } = await fetchInvitation(app);
  await app.launch();
  await app.getField('Work email').tap();

  await page.evaluate((url) => window.previewControls.openLink(url), link);

  await expect(app.getField('Work email')).toHaveValue(email);
});
