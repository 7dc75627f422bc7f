import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import { enableAppLock } from '../../../store/appLockStore';
import { USER } from '../../../test/account';
import { pressButton } from '../../../test/forms';
import { renderWithProviders } from '../../../test/render';
import BiometricLockRow from './BiometricLockRow';

// With real timers, a toast's animation updates the tree outside act.
jest.useFakeTimers();

function renderRow(biometricsSettings) {
  const services = createFakeServices();
  Object.assign(services.biometrics, biometricsSettings);
  return renderWithProviders(<BiometricLockRow />, { services });
}

const toggleSwitch = () => act(async () => fireEvent.press(screen.getByRole('switch')));

test('turns the lock on after a successful prompt', async () => {
  renderRow({ promptResult: true });

  await toggleSwitch();

  expect(screen.getByRole('switch')).toBeChecked();
});

test('leaves the lock off after a failed prompt', async () => {
  renderRow({ promptResult: false });

  await toggleSwitch();

  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('turns the lock off', async () => {
  enableAppLock(USER.id);
  renderRow();

  await toggleSwitch();

  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('has no switch without hardware', async () => {
  renderRow({ availability: 'no_hardware' });

  expect(await screen.findByText('Not available on this device')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});

test('leads to the system settings when nothing is enrolled', async () => {
  const { services } = renderRow({ availability: 'not_enrolled' });

  await pressButton(/Set up face or fingerprint unlock/);

  expect(services.links.systemSettingsOpenCount).toBe(1);
});
