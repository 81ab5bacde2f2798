import type { Unsubscribe } from '@/lib/device/Device';

import type { PreviewSettings } from './previewSettings';

interface PreviewEvents {
  settingsChange: Partial<PreviewSettings>;
  scan: string;
  link: string;
  backgroundTask: null;
}

/** Delivers asynchronously, to this window and across the iframe that holds the app. */
export function emitEvent<Name extends keyof PreviewEvents>(
  name: Name,
  payload: PreviewEvents[Name],
): void {
  const channel = new BroadcastChannel(name);
  channel.postMessage(payload);
  channel.close();
}

export function subscribeToEvent<Name extends keyof PreviewEvents>(
  name: Name,
  listener: (payload: PreviewEvents[Name]) => void,
): Unsubscribe {
  const channel = new BroadcastChannel(name);
  channel.onmessage = (event) => listener(event.data);
  return () => channel.close();
}
