import type { CameraPermission } from '@/contexts/DeviceAdapters';

import { emitEvent } from './previewEvents';

/** The state of the simulated device. It persists across reloads. */
export interface PreviewSettings {
  /** Fails requests, uploads and the live connection, including those in progress. */
  isAirplaneModeOn: boolean;
  isStorageLow: boolean;
  cameraPermission: CameraPermission;
  /** The user's choice when the app requests an undetermined camera permission. */
  cameraPromptResult: CameraPermission;
  /** Resets to false after one failed capture. */
  shouldFailNextCapture: boolean;
  shouldFailDatabaseOpen: boolean;
  shouldFailDatabaseWrites: boolean;
  /** Makes the viewfinder and the scanner throw during render, which reaches the error boundary. */
  shouldFailRender: boolean;
  /** Pauses every upload at this fraction of its bytes (0 to 1) until it is null again. */
  uploadPauseFraction: number | null;
  /** The number of times that the app has opened the system's Settings. */
  openSettingsCallCount: number;
}

const STORAGE_KEY = 'previewSettings';

const DEFAULT_SETTINGS: PreviewSettings = {
  isAirplaneModeOn: false,
  isStorageLow: false,
  cameraPermission: 'undetermined',
  cameraPromptResult: 'granted',
  shouldFailNextCapture: false,
  shouldFailDatabaseOpen: false,
  shouldFailDatabaseWrites: false,
  shouldFailRender: false,
  uploadPauseFraction: null,
  openSettingsCallCount: 0,
};

export function getSettings(): PreviewSettings {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
}

export function updateSettings(changes: Partial<PreviewSettings>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getSettings(), ...changes }));
  emitEvent('settingsChange', changes);
}
