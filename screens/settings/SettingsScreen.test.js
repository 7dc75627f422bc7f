import { screen, userEvent } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes';
import { usePreferencesStore } from '../../store/preferencesStore';
import { getCurrentRoute, renderScreen } from '../../test/render';
import SettingsScreen from './SettingsScreen';

test('shows the email and the role of the user', async () => {
  renderScreen(SettingsScreen, { role: 'admin' });

  expect(await screen.findByText('sam@northwind.example · Admin')).toBeVisible();
});

test('shows the installed version', async () => {
  const services = createFakeServices();
  services.deviceInfo.getAppVersion = () => '2.3.4';

  renderScreen(SettingsScreen, { services });

  expect(await screen.findByText('Covedesk version 2.3.4')).toBeVisible();
});

test.each([
  ['Northwind Support', 'WorkspacePicker'],
  ['English', 'Language'],
  ['Privacy', 'Privacy'],
])('the row with "%s" opens %s', async (text, routeName) => {
  renderScreen(SettingsScreen, { routeNames: [routeName] });

  await userEvent.press(screen.getByText(text));

  expect(getCurrentRoute().name).toBe(routeName);
});

test('stores the chosen appearance', async () => {
  renderScreen(SettingsScreen);

  await userEvent.press(screen.getByText('Appearance'));
  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(usePreferencesStore.getState().appearance).toBe('dark');
});
