import { addEventListener, configure } from '@react-native-community/netinfo';

import { connectivity } from './connectivity';

test('turns off the third-party reachability check', () => {
  connectivity.subscribe(jest.fn());

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports the NetInfo state isConnected=%s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  connectivity.subscribe(listener);

  addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});
