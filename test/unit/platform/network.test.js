import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../../../src/platform/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('turns off the reachability request to a third party', () => {
  createNetwork();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected=%p as %p', (isConnected, expected) => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('returns the unsubscribe function', () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValue(unsubscribe);

  expect(createNetwork().subscribe(jest.fn())).toBe(unsubscribe);
});
