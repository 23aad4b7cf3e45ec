import NetInfo from '@react-native-community/netinfo';

import { createNetInfoMonitor } from '../../src/native/adapters/netInfoMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNetInfoMonitor().subscribe(listener);

  (NetInfo.addEventListener as jest.Mock).mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

it('disables the reachability requests to a third party', () => {
  createNetInfoMonitor();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
