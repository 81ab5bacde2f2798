import { gzipSync } from 'node:zlib';

import { describe, expect, vi } from 'vitest';

import { buildItem, sendJson, SYNC_BODY, test } from './proxyFixtures';

const POLL_OPTIONS = { timeout: 30_000 };

async function getOutcomes(url, requestCount) {
  const outcomes = [];
  for (let index = 0; index < requestCount; index += 1) {
    const response = await fetch(url).catch(() => null);
    outcomes.push(response?.status ?? 'dropped');
  }
  return outcomes;
}

describe('forwarding', () => {
  test('the server receives the query string and the body', async ({ proxy, server }) => {
    await fetch(`${proxy.url}/photos/1?checklistId=2`, { method: 'PUT', body: 'bytes' });

    expect(server.requests).toEqual([
      { url: '/photos/1?checklistId=2', body: 'bytes', isComplete: true },
    ]);
  });

  test('a compressed response reaches the client intact', async ({ proxy }) => {
    const response = await fetch(`${proxy.url}/sync`);

    expect(await response.text()).toBe(SYNC_BODY);
  });

  test('a response is logged with its compressed size', async ({ proxy }) => {
    const response = await fetch(`${proxy.url}/sync`);
    await response.text();

    expect(proxy.getRequests()).toMatchObject([
      { method: 'GET', path: '/sync', status: 200, responseByteCount: gzipSync(SYNC_BODY).length },
    ]);
  });

  test('a malformed outbox body reaches the server unchanged', async ({ proxy, server }) => {
    await fetch(`${proxy.url}/outbox`, { method: 'POST', body: '{"id":' });

    expect(server.requests).toMatchObject([{ body: '{"id":' }]);
  });

  test('the peak upload count includes only overlapping uploads', async ({ proxy }) => {
    const uploadPhoto = (id) => fetch(`${proxy.url}/photos/${id}`, { method: 'PUT', body: 'x' });
    const rule = proxy.addRule({ fault: { kind: 'no_response' }, maxCount: 1 });
    void Promise.allSettled([uploadPhoto('unanswered')]);
    await vi.waitUntil(() => rule.getAppliedCount() === 1, POLL_OPTIONS);

    await uploadPhoto('second');
    await uploadPhoto('third');

    expect(proxy.getPeakUploadCount()).toBe(2);
  });
});

describe('rule matching', () => {
  test('a rule ignores other paths', async ({ proxy }) => {
    proxy.addRule({ fault: { kind: 'drop_request' }, pathPrefix: '/outbox' });

    expect(await getOutcomes(`${proxy.url}/sync`, 1)).toEqual([200]);
  });

  test('a rule ignores other methods', async ({ proxy }) => {
    proxy.addRule({ fault: { kind: 'drop_request' }, method: 'PUT' });

    expect(await getOutcomes(`${proxy.url}/photos/1`, 1)).toEqual([200]);
  });

  test('maxCount limits a rule to the next requests', async ({ proxy }) => {
    proxy.addRule({ fault: { kind: 'drop_request' }, maxCount: 2 });

    expect(await getOutcomes(`${proxy.url}/sync`, 3)).toEqual(['dropped', 'dropped', 200]);
  });

  test('everyNth applies a rule periodically', async ({ proxy }) => {
    proxy.addRule({ fault: { kind: 'drop_request' }, everyNth: 2 });

    expect(await getOutcomes(`${proxy.url}/sync`, 4)).toEqual([200, 'dropped', 200, 'dropped']);
  });
});

describe('network faults', () => {
  test('a dropped request never reaches the server', async ({ proxy, server }) => {
    proxy.addRule({ fault: { kind: 'drop_request' } });

    await expect(fetch(`${proxy.url}/sync`)).rejects.toThrow('fetch failed');

    expect(server.requests).toEqual([]);
  });

  test('a response is dropped after the server handled the request', async ({ proxy, server }) => {
    proxy.addRule({ fault: { kind: 'drop_response' } });

    await expect(fetch(`${proxy.url}/sync`)).rejects.toThrow('fetch failed');

    expect(server.requests).toMatchObject([{ isComplete: true }]);
  });

  test('a delayed request reaches the server after the client aborts', async ({
    proxy,
    server,
  }) => {
    const rule = proxy.addRule({ fault: { kind: 'delay', durationMs: 300 } });
    const controller = new AbortController();
    const init = { method: 'POST', body: 'late', signal: controller.signal };
    void Promise.allSettled([fetch(`${proxy.url}/outbox`, init)]);
    await vi.waitUntil(() => rule.getAppliedCount() === 1, POLL_OPTIONS);

    controller.abort();

    await expect.poll(() => server.requests, POLL_OPTIONS).toMatchObject([{ body: 'late' }]);
  });

  test('an unanswered request ends only by timeout', async ({ proxy }) => {
    proxy.addRule({ fault: { kind: 'no_response' } });

    const request = fetch(`${proxy.url}/sync`, { signal: AbortSignal.timeout(200) });

    await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  test('an HTML response has the given status', async ({ proxy }) => {
    proxy.addRule({ fault: { kind: 'html_response', status: 401 } });

    const response = await fetch(`${proxy.url}/sync`);

    expect([response.status, response.headers.get('content-type')]).toEqual([401, 'text/html']);
  });

  test('a JSON response reaches a client that sends a large body', async ({ proxy }) => {
    proxy.addRule({ fault: { kind: 'json_response', status: 500, json: { code: 'failure' } } });

    const body = Buffer.alloc(5_000_000);
    const response = await fetch(`${proxy.url}/photos/1`, { method: 'PUT', body });

    expect([response.status, await response.json()]).toEqual([500, { code: 'failure' }]);
  });

  test('a truncated request delivers only byteCount bytes', async ({ proxy, server }) => {
    proxy.addRule({ fault: { kind: 'truncate_request', byteCount: 3 } });

    const request = fetch(`${proxy.url}/photos/1`, { method: 'PUT', body: '12345678' });

    await expect(request).rejects.toThrow('fetch failed');
    expect(server.requests).toMatchObject([{ body: '123', isComplete: false }]);
  });

  test('a truncated response fails while its body is read', async ({ proxy }) => {
    proxy.addRule({ fault: { kind: 'truncate_response', byteCount: 10 } });

    const response = await fetch(`${proxy.url}/sync`);

    await expect(response.text()).rejects.toThrow('terminated');
  });
});

describe('rejections', () => {
  const rejection = { code: 'access_removed', reason: 'Access was removed' };

  test('a single item is rejected by id', async ({ proxy }) => {
    proxy.addRule({ fault: { kind: 'reject_item', status: 409, ...rejection } });

    const response = await sendJson(`${proxy.url}/outbox`, 'POST', buildItem('a'));

    expect(response.status).toBe(409);
    expect(await response.json()).toEqual({ itemId: 'a', ...rejection, record: null });
  });

  test('only the matching item of a batch is rejected', async ({ proxy, server }) => {
    proxy.addRule({ fault: { kind: 'reject_item', itemKind: 'submit', ...rejection } });
    const items = [buildItem('a'), buildItem('b', 'submit'), buildItem('c')];

    const response = await sendJson(`${proxy.url}/outbox/batch`, 'POST', { items });

    expect((await response.json()).results).toEqual([
      { itemId: 'a', status: 200 },
      { itemId: 'b', status: 422, ...rejection, record: null },
      { itemId: 'c', status: 200 },
    ]);
    expect(JSON.parse(server.requests[0].body).items).toEqual([items[0], items[2]]);
  });

  test('a request without a matching item does not consume the rule', async ({ proxy }) => {
    const rule = proxy.addRule({ fault: { kind: 'reject_item', itemKind: 'submit' }, maxCount: 1 });

    await sendJson(`${proxy.url}/outbox`, 'POST', buildItem('a'));

    expect(rule.isActive()).toBe(true);
  });

  test('an upload is rejected by photo id', async ({ proxy }) => {
    proxy.addRule({ fault: { kind: 'reject_upload', ...rejection } });

    const response = await fetch(`${proxy.url}/photos/7?sha256=0`, { method: 'PUT', body: 'x' });

    expect(response.status).toBe(422);
    expect(await response.json()).toEqual({ photoId: '7', ...rejection });
  });
});
