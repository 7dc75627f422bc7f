import { act } from '@testing-library/react-native';

import { setAppState } from '../test/appState';
import { fakeSocket } from '../test/fakeSocket';
import { renderHookWithProviders } from '../test/render';
import { useForegroundReport } from './useForegroundReport';

const listReports = () => fakeSocket.getEmittedPayloads('app:state');

beforeEach(() => {
  jest.useFakeTimers();
  renderHookWithProviders(useForegroundReport);
});

afterEach(() => jest.useRealTimers());

test('reports the foreground state on each connection', async () => {
  await fakeSocket.connect();

  expect(listReports()).toEqual([{ isForeground: true }]);
});

test.each([
  ['background', false],
  ['inactive', true],
])('reports the app state %s as isForeground %s', async (appState, isForeground) => {
  await setAppState(appState);

  expect(listReports()).toEqual([{ isForeground }]);
});

test('renews the state twice within its lifetime of 60 seconds', async () => {
  await act(() => jest.advanceTimersByTimeAsync(59_000));

  expect(listReports()).toHaveLength(2);
});
