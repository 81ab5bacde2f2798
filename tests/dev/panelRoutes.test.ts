import { expect } from 'vitest';

import { buildItem, LATEST_CODE, LOGIN, sendJson, test } from './proxyFixtures';

async function getState(proxy) {
  const response = await fetch(`${proxy.url}/__dev/state`);
  return response.json();
}

function setFaultMode(proxy, faultMode) {
  return sendJson(`${proxy.url}/__dev/fault-mode`, 'PUT', { faultMode });
}

async function getAllowedOrigin(proxy, origin) {
  const response = await fetch(`${proxy.url}/__dev/state`, { headers: { origin } });
  return response.headers.get('access-control-allow-origin');
}

test('the state holds the fault mode, the latest code and the logins', async ({ proxy }) => {
  const expected = { faultMode: 'none', latestCode: LATEST_CODE, logins: [LOGIN] };

  expect(await getState(proxy)).toEqual(expected);
});

test('drop mode fails API requests', async ({ proxy }) => {
  await setFaultMode(proxy, 'drop');

  await expect(fetch(`${proxy.url}/sync`)).rejects.toThrow('fetch failed');
});

test('drop mode does not affect panel requests', async ({ proxy }) => {
  await setFaultMode(proxy, 'drop');

  expect(await getState(proxy)).toMatchObject({ faultMode: 'drop' });
});

test('selecting a mode removes the previous one', async ({ proxy }) => {
  await setFaultMode(proxy, 'drop');

  await setFaultMode(proxy, 'none');

  expect((await fetch(`${proxy.url}/sync`)).status).toBe(200);
});

test('reject mode returns to none after rejecting one item', async ({ proxy }) => {
  await setFaultMode(proxy, 'reject');

  const response = await sendJson(`${proxy.url}/outbox`, 'POST', buildItem('a'));

  expect(response.status).toBe(422);
  expect(await getState(proxy)).toMatchObject({ faultMode: 'none' });
});

test('an unknown fault mode returns 400', async ({ proxy }) => {
  expect((await setFaultMode(proxy, 'unknown')).status).toBe(400);
});

test("the preview's origin may read the state", async ({ proxy }) => {
  expect(await getAllowedOrigin(proxy, 'http://localhost:8081')).toBe('http://localhost:8081');
});

test('another origin may not read the state', async ({ proxy }) => {
  expect(await getAllowedOrigin(proxy, 'https://example.com')).toBeNull();
});
