import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { enableAppLock, useAppLockStore } from '../store/appLockStore';
import { USER } from '../test/account';
import { renderWithProviders } from '../test/render';
import DateTimeSheet from './DateTimeSheet';

function renderSheet({ isOpen = true } = {}) {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  renderWithProviders(
    <DateTimeSheet
      isOpen={isOpen}
      title="Start"
      mode="time"
      value={new Date('2027-01-12T00:00:00Z')}
      timeZone="Asia/Tokyo"
      {...handlers}
    />,
  );
  return handlers;
}

// The Android dialog reports a value only when the user confirms it.
function chooseTime(clockTime) {
  fireEvent.changeText(screen.getByLabelText('HH:mm'), clockTime);
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

afterEach(() => jest.restoreAllMocks());

test('shows no picker while closed', () => {
  renderSheet({ isOpen: false });

  expect(screen.queryByLabelText('HH:mm')).toBeNull();
});

test('confirms the chosen time in the given zone', () => {
  const { onConfirm } = renderSheet();

  chooseTime('22:00');

  expect(onConfirm.mock.calls).toEqual([[new Date('2027-01-12T13:00:00Z')]]);
});

test('closes after a choice', () => {
  const { onClose } = renderSheet();

  chooseTime('22:00');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('removes the Android dialog when the app locks', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  enableAppLock(USER.id);
  renderSheet();
  const picker = screen.getByLabelText('HH:mm');

  await act(async () => useAppLockStore.setState({ isLocked: true }));

  expect(picker).not.toBeOnTheScreen();
});
