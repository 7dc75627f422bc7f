import { screen, userEvent, waitFor } from '@testing-library/react-native';

import Text from '../../components/Text';
import { enableAppLock, useAppLockStore } from '../../store/appLockStore';
import { fakeApi } from '../../test/fakeApi';
import { renderWithProviders } from '../../test/render';
import CrashBoundary from './CrashBoundary';

const getSubject = jest.fn();
let consoleError;

function Subject() {
  return <Text>{getSubject()}</Text>;
}

const getReportRequest = () => fakeApi.getRequests('POST /crash-reports')[0];

beforeEach(async () => {
  // React logs each error that a boundary catches.
  consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  getSubject.mockImplementation(() => {
    throw new RangeError('no subject for maya@example.com');
  });
  renderWithProviders(
    <CrashBoundary>
      <Subject />
    </CrashBoundary>,
  );
  await waitFor(() => expect(getReportRequest()).toBeDefined());
});

afterEach(() => consoleError.mockRestore());

test('Restart renders the app again', async () => {
  getSubject.mockReturnValue('Charged twice');

  await userEvent.press(screen.getByRole('button', { name: 'Restart Covedesk' }));

  expect(screen.getByText('Charged twice')).toBeVisible();
});

test('Restart does not bypass the app lock', async () => {
  enableAppLock('user-1');
  getSubject.mockReturnValue('Charged twice');

  await userEvent.press(screen.getByRole('button', { name: 'Restart Covedesk' }));

  expect(useAppLockStore.getState().isLocked).toBe(true);
});

test('the report holds only the error type, frames, version and platform', () => {
  expect(getReportRequest().body).toEqual({
    errorType: 'RangeError',
    stackFrames: expect.arrayContaining([expect.stringMatching(/Subject@\d+:\d+$/)]),
    appVersion: expect.stringMatching(/^\d+\.\d+\.\d+$/),
    platform: 'ios',
  });
});

test('the report request has no token, workspace or message text', () => {
  expect(JSON.stringify(getReportRequest())).not.toMatch(/token-1|workspace-1|maya/);
});
