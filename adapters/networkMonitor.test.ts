import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

const API_URL = 'https://example.com';

function getConfiguration() {
  createNetworkMonitor(API_URL);
  return NetInfo.configure.mock.lastCall[0];
}

function getReportedStates(reachabilityValues) {
  const states = [];
  createNetworkMonitor(API_URL).subscribe((isOnline) => states.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  reachabilityValues.forEach((isInternetReachable) => emitState({ isInternetReachable }));
  return states;
}

test('reachability is probed at the health route on both platforms', () => {
  expect(getConfiguration()).toMatchObject({
    reachabilityUrl: `${API_URL}/health`,
    useNativeReachability: false,
  });
});

test.each([
  [{ status: 200, redirected: false }, true],
  [{ status: 200, redirected: true }, false],
  [{ status: 502, redirected: false }, false],
])('the probe response %j gives online = %p', async (response, expected) => {
  expect(await getConfiguration().reachabilityTest(response)).toBe(expected);
});

test('nothing is reported while reachability is unknown', () => {
  expect(getReportedStates([undefined, null])).toEqual([]);
});

test('only changes are reported', () => {
  expect(getReportedStates([false, false, null, true, true, false])).toEqual([false, true, false]);
});
