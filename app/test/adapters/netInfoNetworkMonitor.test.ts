import NetInfo from '@react-native-community/netinfo';

import { createNetInfoNetworkMonitor } from '../../src/adapters/netInfoNetworkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const library = jest.mocked(NetInfo);

test("disables the library's requests to a third-party server", () => {
  createNetInfoNetworkMonitor();

  expect(library.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null }, true],
  [{ isConnected: false }, false],
])('reports %j as connected: %s', async (state, expected) => {
  library.fetch.mockResolvedValue(state);

  expect(await createNetInfoNetworkMonitor().isConnected()).toBe(expected);
});

test('passes a change to the listener', () => {
  const listener = jest.fn();
  createNetInfoNetworkMonitor().subscribe(listener);

  library.addEventListener.mock.lastCall[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
