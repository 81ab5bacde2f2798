import type { ComponentType, Ref } from 'react';

import type { Device, Unsubscribe } from '@/lib/device/Device';

/** `denied` means that the system shows no further prompt: only Settings can grant access. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface ViewfinderHandle {
  /** Returns the temporary URI of a JPEG within the photo limits, and leaves no other file. */
  capturePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady(): void;
  onError(): void;
}

export interface BarcodeScannerProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan(text: string): void;
  onError(): void;
}

/** Both components fill their parent. */
export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  Viewfinder: ComponentType<ViewfinderProps>;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
}

export interface Linking {
  /** Returns the URL that launched the app, such as `bluetag://sign-in?email=`. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  openSettings(): Promise<void>;
}

export interface BackgroundTask {
  register(): Promise<void>;
}

/** Everything that an entry point passes to `registerApp`. */
export interface DeviceAdapters extends Device {
  appVersion: string;
  camera: Camera;
  linking: Linking;
  backgroundTask: BackgroundTask;
}
