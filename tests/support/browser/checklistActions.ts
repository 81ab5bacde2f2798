import { expect, type Locator } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { openChecklist } from './navigationActions';
import { waitForStableLayout } from './waitForStableLayout';

type ChoiceLabel = 'Yes' | 'No' | 'N/A';

/** `number` is the displayed one, such as "3.2". */
export function getQuestion(app: AppDriver, number: string): Locator {
  return app.page.getByTestId(`question-${number}`);
}

export function getChoice(app: AppDriver, number: string, label: ChoiceLabel): Locator {
  return getQuestion(app, number).getByRole('radio', { name: label, exact: true });
}

export function getProgress(app: AppDriver): Locator {
  return app.page.getByTestId('checklist-progress');
}

export function getThumbnails(app: AppDriver, uploadStatus: string): Locator {
  return app.getButton(new RegExp(`^Photo taken .*, ${uploadStatus}$`));
}

/** Pages down the virtualized list until the question is mounted, then aligns it with the top. */
export async function scrollToQuestion(app: AppDriver, number: string): Promise<void> {
  const question = getQuestion(app, number);
  const list = app.page.getByTestId('question-list');
  await waitForStableLayout(app.page);
  while (!(await question.isVisible())) {
    await list.evaluate((element) => element.scrollBy(0, element.clientHeight));
    await waitForStableLayout(app.page);
  }
  await question.locator('..').evaluate((cell) => cell.scrollIntoView());
}

export async function answerQuestion(
  app: AppDriver,
  number: string,
  label: ChoiceLabel,
): Promise<void> {
  await getChoice(app, number, label).tap();
  await expect(getChoice(app, number, label)).toBeChecked();
}

/** Starts on Projects. Ends offline on VAV-3-5, with two pending answers. */
export async function queueOfflineAnswers(app: AppDriver): Promise<void> {
  await openChecklist(app, 'VAV-3-5');
  await app.setOnline(false);
  await answerQuestion(app, '1.1', 'No');
  await answerQuestion(app, '1.2', 'Yes');
}

export async function tapQuestionButton(
  app: AppDriver,
  number: string,
  name: 'Note' | 'Photo' | 'Reference',
): Promise<void> {
  await getQuestion(app, number).getByRole('button', { name, exact: true }).tap();
}

export async function attachPhoto(app: AppDriver, number: string): Promise<void> {
  await app.updateSettings({ cameraPermission: 'granted' });
  await tapQuestionButton(app, number, 'Photo');
  await app.tapButton('Take photo');
  await app.tapButton('Keep');
  await expect(getQuestion(app, number)).toBeVisible();
}

/** Starts on a complete checklist and ends on its receipt. */
export async function submitChecklist(app: AppDriver): Promise<void> {
  await app.tapButton('Submit');
  await app.tapButton('Sign off and submit');
  await expect(app.getHeading('Signed off')).toBeVisible();
}
