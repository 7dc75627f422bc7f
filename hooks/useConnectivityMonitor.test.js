import { act } from '@testing-library/react-native';

import { fakeApi, NETWORK_ERROR } from '../test/fakeApi';
import { renderHookWithProviders, setOffline } from '../test/render';
import { useConnectivityMonitor } from './useConnectivityMonitor';
import { useIsOffline } from './useIsOffline';

function useMonitoredOfflineState() {
  useConnectivityMonitor();
  return useIsOffline();
}

const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('goes offline when the device loses its network', () => {
  const { result, services } = renderHookWithProviders(useMonitoredOfflineState);

  act(() => services.connectivity.setConnected(false));

  expect(result.current).toBe(true);
});

test.each([
  ['goes online when the server answers the probe', undefined, false],
  ['stays offline while the probe fails', NETWORK_ERROR, true],
])('%s', async (_title, probeResponse, expectedIsOffline) => {
  fakeApi.on('HEAD /health/live', probeResponse);
  const { result } = renderHookWithProviders(useMonitoredOfflineState);
  await setOffline(true);

  await advanceTime(3000);

  expect(result.current).toBe(expectedIsOffline);
});

test('does not probe while online', async () => {
  renderHookWithProviders(useMonitoredOfflineState);

  await advanceTime(60_000);

  expect(fakeApi.getRequests()).toEqual([]);
});
