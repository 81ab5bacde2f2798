import path from 'node:path';

import { expect, type Locator } from '@playwright/test';

import { listAxeViolations, listControlViolations } from './accessibility';
import { test as browserTest } from './browserTest';
import { waitForStableLayout } from './waitForStableLayout';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');

interface ScreenshotFixtures {
  /** Stops toasts, retries and request timeouts from ending a state during its capture. */
  areLongTimersSuspended: boolean;
  /**
   * Waits for `marker`, the element that identifies the state, and scrolls it into view. Then
   * writes screenshots/SPEC_FILE_NAME/STATE.VARIANT.png and checks accessibility in each colour scheme.
   */
  captureState: (stateName: string, marker: Locator) => Promise<void>;
}

/** Runs in the page. The shortest affected timer is the toast's. */
function suspendLongTimers(): void {
  const MIN_SUSPENDED_DELAY_MS = 4000;
  const ONE_DAY_MS = 86_400_000;
  window.setTimeout = new Proxy(window.setTimeout, {
    apply: (setTimer, _, [callback, delayMs, ...args]) =>
      setTimer(callback, delayMs >= MIN_SUSPENDED_DELAY_MS ? ONE_DAY_MS : delayMs, ...args),
  });
}

export const test = browserTest.extend<ScreenshotFixtures>({
  areLongTimersSuspended: [true, { option: true }],

  async page({ page, areLongTimersSuspended }, provide) {
    if (areLongTimersSuspended) await page.addInitScript(suspendLongTimers);
    await provide(page);
  },

  async captureState({ page, hasLongText }, provide, testInfo) {
    const screenName = path.basename(testInfo.file, '.spec.ts');
    const colorSchemes = hasLongText ? (['light'] as const) : (['dark', 'light'] as const);

    await provide(async (stateName, marker) => {
      await expect(marker).toBeVisible();
      await waitForStableLayout(page);
      await marker.scrollIntoViewIfNeeded();
      for (const colorScheme of colorSchemes) {
        const fileName = `${stateName}.${hasLongText ? 'small' : colorScheme}.png`;
        await page.emulateMedia({ colorScheme });
        await waitForStableLayout(page);
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, screenName, fileName),
          animations: 'disabled',
          timeout: testInfo.project.use.actionTimeout,
        });
        await expect(marker).toBeInViewport();
        expect.soft(await listAxeViolations(page), `axe in ${fileName}`).toEqual([]);
        expect.soft(await listControlViolations(page), `controls in ${fileName}`).toEqual([]);
      }
    });
  },
});
