import { createLiveConnection } from '@/adapters/liveConnection';
import type { Device, NetworkMonitor } from '@/lib/device/Device';

import { subscribeToEvent } from '../previewEvents';
import { getSettings } from '../previewSettings';
import { uploadBlob } from './uploadBlob';

interface FakeNetwork extends Pick<Device, 'networkMonitor' | 'fetch' | 'createLiveConnection'> {
  uploadBlob: typeof uploadBlob;
}

const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    listener(!getSettings().isAirplaneModeOn);
    return subscribeToEvent('settingsChange', ({ isAirplaneModeOn }) => {
      if (isAirplaneModeOn !== undefined) listener(!isAirplaneModeOn);
    });
  },
};

/** Puts the browser's network behind the airplane mode setting. */
export function createFakeNetwork(apiUrl: string): FakeNetwork {
  // Its signal is in the aborted state exactly while airplane mode is on.
  let offlineController = new AbortController();
  networkMonitor.subscribe((isOnline) => {
    if (!isOnline) offlineController.abort(new TypeError('Network request failed'));
    else if (offlineController.signal.aborted) offlineController = new AbortController();
  });

  function addOfflineSignal<Request extends { signal: AbortSignal }>(request: Request): Request {
    return { ...request, signal: AbortSignal.any([request.signal, offlineController.signal]) };
  }

  return {
    networkMonitor,
    fetch: (url, request) => fetch(url, addOfflineSignal(request)),
    uploadBlob: (blob, request) => uploadBlob(blob, addOfflineSignal(request)),
    createLiveConnection(options) {
      const { connect, disconnect } = createLiveConnection(apiUrl, options);
      return {
        disconnect,
        connect() {
          if (offlineController.signal.aborted) return;
          offlineController.signal.addEventListener('abort', disconnect);
          connect();
        },
      };
    },
  };
}
