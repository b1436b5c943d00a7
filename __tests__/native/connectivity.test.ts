import NetInfo from '@react-native-community/netinfo';

import {createConnectivity} from '@/native/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  NetInfo.addEventListener.mockImplementation(handler =>
    handler({isConnected}),
  );
  const listener = jest.fn();

  createConnectivity().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('turns off the reachability requests', () => {
  createConnectivity();

  const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
