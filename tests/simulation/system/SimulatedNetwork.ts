import { pull } from 'es-toolkit';
import { expect } from 'vitest';

import type { FetchResponse } from '@/lib/device/Device';
import type { Fetch } from '@/tests/support/device/nodeFileStore';

import { flushMicrotasks } from './deviceTimers';
import { countResponseEvents, type EventCounter } from '../eventCounts';
import { type Fault, selectItem } from '../steps';

const MAX_CONSECUTIVE_REQUEST_COUNT = 200;
const HTML_PAGE = '<html><body>Sign in to the site network</body></html>';
const SERVER_ERROR_BODY = JSON.stringify({ code: 'internal_error', reason: 'request failed' });

/** Null fails the request without a response. */
const FAULT_RESPONSES: Record<Fault, FetchResponse | null> = {
  lost_request: null,
  lost_response: null,
  html_200: createResponse(200, HTML_PAGE),
  html_401: createResponse(401, HTML_PAGE),
  html_422: createResponse(422, HTML_PAGE),
  error_before_commit: createResponse(500, SERVER_ERROR_BODY),
  error_after_commit: createResponse(500, SERVER_ERROR_BODY),
};

interface DeviceRequest {
  url: URL;
  options: Parameters<Fetch>[1];
  result: PromiseWithResolvers<FetchResponse>;
  /** Set once the server has handled the request. */
  serverResponse?: FetchResponse;
}

export function createResponse(status: number, text: string): FetchResponse {
  return { status, body: null, text: async () => text };
}

/** Holds each request of one device in flight until a step completes it or the device aborts it. */
export function createSimulatedNetwork(events: EventCounter) {
  const inFlightRequests: DeviceRequest[] = [];
  const writeRequests: DeviceRequest[] = [];

  const holdRequest: Fetch = (url, options) => {
    const request = { url: new URL(url), options, result: Promise.withResolvers<FetchResponse>() };
    inFlightRequests.push(request);
    if (options.body) writeRequests.push(request);
    options.signal.addEventListener('abort', () => pull(inFlightRequests, [request]));
    return request.result.promise;
  };

  async function sendToServer({ url, options }: DeviceRequest): Promise<FetchResponse> {
    // Without its signal, a request also arrives after the device has aborted it.
    const response = await fetch(url, { ...options, signal: null });
    const text = await response.text();
    expect(response.status, `${url.pathname} returned ${text}`).toBeOneOf([200, 401, 409, 422]);
    countResponseEvents(events, url.pathname, JSON.parse(text));
    return createResponse(response.status, text);
  }

  /** The server handles the request, and the response stays in flight. */
  async function forwardRequest(index: number): Promise<void> {
    const request = selectItem(inFlightRequests, index);
    if (request) request.serverResponse ??= await sendToServer(request);
  }

  async function completeRequest(index: number, fault: Fault | null): Promise<void> {
    const request = selectItem(inFlightRequests, index);
    if (!request) return;
    if (fault) events.increment(fault);
    const reachesServer = !fault || fault === 'lost_response' || fault === 'error_after_commit';
    if (reachesServer) await forwardRequest(index);

    pull(inFlightRequests, [request]);
    const response = fault ? FAULT_RESPONSES[fault] : request.serverResponse;
    if (response) request.result.resolve(response);
    else request.result.reject(new TypeError('Network request failed'));
    await flushMicrotasks();
  }

  return {
    fetch: holdRequest,
    forwardRequest,
    completeRequest,
    listInFlightPaths: () => inFlightRequests.map(({ url }) => url.pathname),

    /** Also completes the requests that follow. `fault` applies to paths with `pathPrefix`. */
    async completeAllRequests(fault: Fault | null = null, pathPrefix = '/'): Promise<void> {
      for (let count = 0; inFlightRequests[0]; count++) {
        expect(count, 'consecutive request count').toBeLessThan(MAX_CONSECUTIVE_REQUEST_COUNT);
        const hasFault = inFlightRequests[0].url.pathname.startsWith(pathPrefix);
        await completeRequest(0, hasFault ? fault : null);
      }
    },

    /** Sends an earlier write, whether or not it arrived before, and discards the response. */
    async replayRequest(index: number): Promise<void> {
      const request = selectItem(writeRequests, index);
      if (!request) return;
      events.increment(request.serverResponse ? 'late_duplicate' : 'late_first_delivery');
      await sendToServer(request);
    },
  };
}
