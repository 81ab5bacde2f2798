import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';

import { test as baseTest } from 'vitest';

import { getLoopbackUrl, LOOPBACK_HOST } from '@/dev/stack/addresses';
import { type FaultProxy, startFaultProxy } from '@/dev/stack/proxy/startFaultProxy';

export const SYNC_BODY = JSON.stringify({ cursor: 'a'.repeat(5000) });
export const LOGIN = { email: 'user@example.com', displayName: 'User', description: 'One project' };
export const LATEST_CODE = { email: LOGIN.email, code: '48291736' };

interface StubServer {
  url: string;
  requests: { url: string; body: string; isComplete: boolean }[];
}

function getResponseBody(url: string, body: string): string {
  if (url === '/sync') return SYNC_BODY;
  if (url !== '/outbox/batch') return '{}';
  const { items } = JSON.parse(body) as { items: { id: string }[] };
  return JSON.stringify({ results: items.map(({ id }) => ({ itemId: id, status: 200 })) });
}

/** Provides a fault proxy in front of a stub server that accepts and records every request. */
export const test = baseTest.extend<{ server: StubServer; proxy: FaultProxy }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern.
  server: async ({}, provide) => {
    const requests: StubServer['requests'] = [];
    const server = createServer((request, response) => {
      const entry = { url: request.url ?? '', body: '', isComplete: false };
      requests.push(entry);
      request.on('data', (chunk) => (entry.body += chunk));
      request.on('end', () => {
        entry.isComplete = true;
        const body = getResponseBody(entry.url, entry.body);
        const isCompressed = request.headers['accept-encoding']?.includes('gzip');
        if (isCompressed) response.setHeader('content-encoding', 'gzip');
        response.end(isCompressed ? gzipSync(body) : body);
      });
    });
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    await provide({ url: getLoopbackUrl((server.address() as AddressInfo).port), requests });
    server.close();
  },

  proxy: async ({ server }, provide) => {
    const proxy = await startFaultProxy({
      host: LOOPBACK_HOST,
      port: 0,
      apiUrl: server.url,
      socketUrl: server.url,
      logins: [LOGIN],
      getLatestCode: () => LATEST_CODE,
    });
    await provide(proxy);
    await proxy.stop();
  },
});

export function buildItem(id: string, kind = 'answer_upsert') {
  return { id, kind, entityId: id, payload: { checklistId: 'checklist-1' } };
}

export function sendJson(url: string, method: string, body: unknown) {
  const headers = { 'content-type': 'application/json' };
  return fetch(url, { method, headers, body: JSON.stringify(body) });
}
