import { act } from '@testing-library/react-native';

import { endSession } from '../store/sessionStore';
import { createServicesWithPush } from '../test/notificationFixtures';
import { renderHookWithProviders } from '../test/render';
import { useNotificationCleanup } from './useNotificationCleanup';

test('clears the shown notifications and the icon badge when the session ends', async () => {
  const services = createServicesWithPush({ badgeCount: 1 });
  services.push.emitNotification({ title: 'Maya replied' });
  renderHookWithProviders(useNotificationCleanup, { services });

  await act(async () => endSession('signed_out'));

  expect(services.push).toMatchObject({ shownNotifications: [], badgeCount: 0 });
});
