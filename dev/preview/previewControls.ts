import { emitEvent } from './previewEvents';
import { getSettings, updateSettings } from './previewSettings';

/** Drives the simulated device. The panel and the end-to-end tests both use it. */
export const previewControls = {
  getSettings,
  updateSettings,
  /** Has no effect unless the scanner is open. */
  scanBarcode: (text: string): void => emitEvent('scan', text),
  openLink: (url: string): void => emitEvent('link', url),
  runBackgroundTask: (): void => emitEvent('backgroundTask', null),
};

declare global {
  interface Window {
    previewControls: typeof previewControls;
  }
}
