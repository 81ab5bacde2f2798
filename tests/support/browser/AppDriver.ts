import { expect, type Locator, type Page } from '@playwright/test';

import type { PreviewSettings } from '@/dev/preview/previewSettings';
import { createApiClient, type Stack } from '@/dev/stack';

import { waitForStableLayout } from './waitForStableLayout';

/** Operates one simulated device: a browser context that runs the preview against `stack`. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly stack: Stack,
  ) {}

  /** On a running app, this is a force-quit and a reopen. `link` is the launch URL. */
  async launch(link?: string): Promise<void> {
    const query = new URLSearchParams({ apiUrl: this.stack.url, ...(link && { link }) });
    await this.page.goto(`${process.env.PREVIEW_URL}/?${query}`);
  }

  getControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.getControl('button', name);
  }

  getField(name: string | RegExp): Locator {
    return this.getControl('textbox', name);
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** Ignores the screens that stay mounted beneath the current one. */
  getText(text: string | RegExp): Locator {
    const exposedElements = this.page.locator(':visible:not([aria-hidden="true"] *)');
    return this.page.getByText(text).and(exposedElements);
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).tap();
  }

  async tapTab(name: string): Promise<void> {
    await this.getControl('tab', name).tap();
  }

  async updateSettings(changes: Partial<PreviewSettings>): Promise<void> {
    await this.page.evaluate((value) => window.previewControls.updateSettings(value), changes);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.updateSettings({ isAirplaneModeOn: !isOnline });
  }

  /** Simulates a return to the foreground, which syncs without showing a toast. */
  async triggerSync(): Promise<void> {
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  async scanBarcode(text: string): Promise<void> {
    await expect(this.getControl('switch', 'Torch')).toBeVisible();
    // The scanner subscribes in an effect, which has run once the page is idle.
    await waitForStableLayout(this.page);
    await this.page.evaluate((value) => window.previewControls.scanBarcode(value), text);
  }

  /** Revokes the device's tokens on the server. */
  async expireSession(): Promise<void> {
    const { origins } = await this.page.context().storageState();
    const tokenEntry = origins[0]!.localStorage.find(({ name }) => name.startsWith('tokens.'))!;
    const { refreshToken } = JSON.parse(tokenEntry.value);
    await createApiClient(this.stack.apiUrl, refreshToken).POST('/auth/sign-out');
  }
}
