import { expect, type Page } from '@playwright/test';

import { VAV_INSTALLATION } from '@/dev/demo';
import { test } from '@/tests/support/browser/browserTest';
import {
  answerQuestion,
  getProgress,
  submitChecklist,
} from '@/tests/support/browser/checklistActions';
import {
  getChecklistRow,
  openChecklist,
  openProject,
} from '@/tests/support/browser/navigationActions';

/** Counts the touches that the page receives from now on. Returns the function that reads the count. */
async function startTapCounter(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}

test.beforeEach(({ app }) => app.setOnline(false));

test('the last checklist opens in one tap from launch', async ({ app, page }) => {
  await openChecklist(app, 'VAV-3-5');
  await answerQuestion(app, '1.1', 'Yes');
  await app.launch();
  const getTapCount = await startTapCounter(page);

  await app.tapButton(/^Continue/);

  await expect(getProgress(app)).toHaveText('1/19');
  await expect(app.getText('VAV-3-5')).toBeVisible();
  expect(await getTapCount()).toBe(1);
});

test('one of a scanned unit’s checklists opens in three taps from launch', async ({
  app,
  page,
}) => {
  await app.updateSettings({ cameraPermission: 'granted' });
  await app.launch();
  const getTapCount = await startTapCounter(page);

  await openProject(app);
  await app.tapButton('Scan a tag');
  await app.scanBarcode('AHU-02');
  await page.getByRole('dialog').getByText('Pre-start checks').tap();

  await expect(app.getHeading('Pre-start checks')).toBeVisible();
  await expect(app.getText('AHU-02')).toBeVisible();
  expect(await getTapCount()).toBe(3);
});

test('N questions are submitted, with the next checklist open, in N + 3 taps', async ({
  app,
  page,
}) => {
  const questionNumbers = VAV_INSTALLATION.sections.flatMap(({ questions }, sectionIndex) =>
    questions.flatMap(({ required }, index) =>
      required ? `${sectionIndex + 1}.${index + 1}` : [],
    ),
  );
  await openProject(app);
  await app.getField('Search').fill('VAV');
  await getChecklistRow(app, 'VAV-3-5').tap();
  const getTapCount = await startTapCounter(page);

  for (const number of questionNumbers) await answerQuestion(app, number, 'Yes');
  await submitChecklist(app);
  await app.tapButton('Next: VAV-3-6');

  await expect(getProgress(app)).toHaveText('0/19');
  await expect(app.getText('VAV-3-6')).toBeVisible();
  expect(await getTapCount()).toBe(questionNumbers.length + 3);
});
