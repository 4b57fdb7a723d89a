import NetInfo from '@react-native-community/netinfo';
import { networkStatus } from '../../src/Native/networkStatus';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('disables the reachability probe', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  networkStatus.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ isConnected, isInternetReachable: false });
  expect(listener).toHaveBeenCalledWith(isOnline);
});
