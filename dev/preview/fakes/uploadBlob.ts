import { delay } from 'es-toolkit';

import type { UploadRequest } from '@/lib/device/FileStore';

import { getSettings } from '../previewSettings';

const PAUSE_POLL_INTERVAL_MS = 250;

/** Repeats the progress report, so that the app's inactivity timeout does not end the pause. */
async function waitWhilePaused(blob: Blob, { signal, onProgress }: UploadRequest): Promise<void> {
  let fraction = getSettings().uploadPauseFraction;
  while (fraction !== null) {
    onProgress(Math.round(blob.size * fraction));
    await delay(PAUSE_POLL_INTERVAL_MS, { signal });
    fraction = getSettings().uploadPauseFraction;
  }
}

/** Uses XMLHttpRequest because `fetch` reports no upload progress. */
export async function uploadBlob(
  blob: Blob,
  request: UploadRequest,
): Promise<{ status: number; body: string }> {
  await waitWhilePaused(blob, request);
  const { url, headers, signal, onProgress } = request;
  signal.throwIfAborted();

  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    xhr.upload.onprogress = (event) => onProgress(event.loaded);
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText });
    xhr.onerror = () => reject(new TypeError('Network request failed'));
    xhr.onabort = () => reject(signal.reason);
    signal.addEventListener('abort', () => xhr.abort());
    xhr.send(blob);
  });
}
