import { screen, userEvent, waitFor } from '@testing-library/react-native';

import NotificationSettingsScreen from '../screens/settings/notifications/NotificationSettingsScreen';
import { fakeApi } from './fakeApi';
import { createServicesWithPush, servePrefs } from './notificationFixtures';
import { renderScreen } from './render';

export async function renderNotificationSettings({ prefs, push, language } = {}) {
  const services = createServicesWithPush(push);
  servePrefs(prefs);
  renderScreen(NotificationSettingsScreen, { services, language });
  await screen.findAllByRole('switch');
  return services;
}

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function listSavedChanges() {
  return fakeApi.getRequests('PATCH /me/notification-prefs').map(({ body }) => body);
}

export function expectSavedChanges(...expectedChanges) {
  return waitFor(() => expect(listSavedChanges()).toEqual(expectedChanges));
}
