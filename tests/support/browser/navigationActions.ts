import { expect, type Locator } from '@playwright/test';

import type { AppDriver } from './AppDriver';

export async function requestCode(app: AppDriver, email: string): Promise<void> {
  app.stack.mail.markMessagesRead(email);
  await app.getField('Work email').fill(email);
  await app.tapButton('Email me a code');
}

export async function submitCode(app: AppDriver, code: string): Promise<void> {
  await app.getField('Sign-in code').fill(code);
  await app.tapButton('Sign in');
}

/** Launches the app and submits the mailed code. */
export async function startFirstSync(app: AppDriver, email: string): Promise<void> {
  await app.launch();
  await requestCode(app, email);
  await submitCode(app, await app.stack.mail.waitForCode(email));
}

/** Ends on Projects, after the first sync. */
export async function signIn(app: AppDriver, email: string): Promise<void> {
  await startFirstSync(app, email);
  await expect(app.getHeading('Projects')).toBeVisible({ timeout: 120_000 });
}

export async function openProject(app: AppDriver, namePrefix = 'Riverside'): Promise<void> {
  await app.tapButton(new RegExp(`^${namePrefix}`));
}

/** Also matches the tag with its long-text suffix. */
export function getChecklistRow(app: AppDriver, tag: string): Locator {
  return app.getButton(new RegExp(`^${tag}[,_]`));
}

/** Starts on Project detail. */
export async function selectChecklist(app: AppDriver, tag: string): Promise<void> {
  await app.getField('Search').fill(tag);
  await getChecklistRow(app, tag).tap();
  await expect(app.page.getByTestId('question-1.1')).toBeVisible();
}

/** Starts on Projects, and opens a checklist of the Riverside project. */
export async function openChecklist(app: AppDriver, tag: string): Promise<void> {
  await openProject(app);
  await selectChecklist(app, tag);
}

/** Taps the status chip in the current screen's header. */
export async function openSync(app: AppDriver): Promise<void> {
  await app.tapButton(/^(All synced|\d+ changes waiting|Needs attention \(\d+\))$/);
}
