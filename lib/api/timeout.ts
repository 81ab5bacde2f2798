import { debounce } from 'es-toolkit';

import { NetworkError, TimeoutError } from './errors';

export const REQUEST_TIMEOUT_MS = 30_000;

/**
 * Runs one request and converts every failure to a NetworkError. A transfer calls `resetTimeout`
 * on progress, which makes the timeout an inactivity timeout.
 */
export async function runWithTimeout<Result>(
  sendRequest: (signal: AbortSignal, resetTimeout: () => void) => Promise<Result>,
  cancelSignal?: AbortSignal,
): Promise<Result> {
  if (cancelSignal?.aborted) throw new NetworkError('request was cancelled');

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const resetTimeout = debounce(abortRequest, REQUEST_TIMEOUT_MS);
  // A native transfer does not always settle after an abort, so the abort is awaited as well.
  const abortPromise = new Promise<never>((_, reject) => {
    controller.signal.addEventListener('abort', reject);
  });

  cancelSignal?.addEventListener('abort', abortRequest);
  resetTimeout();
  try {
    return await Promise.race([sendRequest(controller.signal, resetTimeout), abortPromise]);
  } catch (cause) {
    throw controller.signal.aborted && !cancelSignal?.aborted
      ? new TimeoutError(`request made no progress for ${REQUEST_TIMEOUT_MS} ms`)
      : new NetworkError('request failed', { cause });
  } finally {
    resetTimeout.cancel();
    cancelSignal?.removeEventListener('abort', abortRequest);
  }
}
