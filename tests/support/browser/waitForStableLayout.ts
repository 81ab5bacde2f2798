import type { Page } from '@playwright/test';

/** Waits until fonts and images have loaded, and two frames have left the document unchanged. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    let stableFrameCount = 0;
    while (stableFrameCount < 2) {
      const previousHtml = document.body.innerHTML;
      await document.fonts.ready;
      await Promise.allSettled(
        [...document.images]
          .filter((image) => image.checkVisibility())
          .map((image) => image.decode()),
      );
      await new Promise((resolve) => requestAnimationFrame(resolve));
      // After a tap, Chromium sometimes starts no idle period, so the callback needs a timeout.
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
      stableFrameCount = document.body.innerHTML === previousHtml ? stableFrameCount + 1 : 0;
    }
  });
}
