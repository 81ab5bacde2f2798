import { defineConfig } from '@playwright/test';

import type { TestOptions, WorkerOptions } from './tests/support/browser/browserTest';
import { findChromium } from './tests/support/browser/findChromium';

// Chromium's default capture method occasionally never returns after a colour scheme change.
process.env.PLAYWRIGHT_LEGACY_SCREENSHOT = '1';

const SCREENSHOT_OPTIONS = {
  deviceScaleFactor: 2,
  contextOptions: { reducedMotion: 'reduce' },
  expectedErrorPattern: /^Failed to load resource/,
} as const;

export default defineConfig<TestOptions, WorkerOptions>({
  globalSetup: './tests/support/browser/servePreview.ts',
  // Each worker runs its own server stack, so one test's proxy faults never reach another test.
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', outputDir: 'test-results/e2e' },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      outputDir: 'test-results/screenshots',
      use: SCREENSHOT_OPTIONS,
    },
    {
      name: 'screenshots-small',
      testDir: 'tests/screenshots',
      outputDir: 'test-results/screenshots-small',
      use: { ...SCREENSHOT_OPTIONS, viewport: { width: 320, height: 568 }, hasLongText: true },
    },
  ],
});
