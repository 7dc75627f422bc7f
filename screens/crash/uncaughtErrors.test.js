import { act, waitFor } from '@testing-library/react-native';

import { fakeApi, NETWORK_ERROR } from '../../test/fakeApi';
import { renderWithProviders } from '../../test/render';
import CrashBoundary from './CrashBoundary';

const REPORT_ROUTE = 'POST /crash-reports';
const ERROR = new RangeError('no subject for maya@example.com');
const EXPECTED_REPORT = {
  errorType: 'RangeError',
  stackFrames: expect.arrayContaining([expect.stringMatching(/@\d+:\d+$/)]),
  appVersion: expect.stringMatching(/^\d+\.\d+\.\d+$/),
  platform: 'ios',
};

const getReports = () => fakeApi.getRequests(REPORT_ROUTE).map(({ body }) => body);

async function startApp() {
  const result = renderWithProviders(<CrashBoundary />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return result;
}

async function crashApp() {
  const { services, unmount } = await startApp();
  await act(() => services.uncaughtErrors.emitError(ERROR, { isFatal: true }));
  unmount();
}

beforeEach(() => {
  jest.useFakeTimers();
  fakeApi.on(REPORT_ROUTE, undefined);
});
afterEach(() => jest.useRealTimers());

test('a non-fatal error is reported at once, without its message', async () => {
  const { services } = await startApp();

  await act(() => services.uncaughtErrors.emitError(ERROR, { isFatal: false }));

  await waitFor(() => expect(getReports()).toEqual([EXPECTED_REPORT]));
});

test('a fatal error is reported at the next start, without its message', async () => {
  await crashApp();
  expect(getReports()).toEqual([]);

  await startApp();

  expect(getReports()).toEqual([EXPECTED_REPORT]);
});

test.each([
  ['is not sent again after the server accepted it', undefined, 1],
  ['is sent again after a start without a network', NETWORK_ERROR, 2],
])('a stored report %s', async (_description, response, expectedCount) => {
  fakeApi.on(REPORT_ROUTE, response);
  await crashApp();
  (await startApp()).unmount();

  await startApp();

  expect(getReports()).toHaveLength(expectedCount);
});
