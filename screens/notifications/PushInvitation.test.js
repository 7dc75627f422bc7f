import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createServicesWithPush, installFakeClock } from '../../test/notificationFixtures';
import { renderScreen } from '../../test/render';
import InboxScreen from '../inbox/InboxScreen';

installFakeClock();

test.each([
  ['Allow notifications', 'granted'],
  ['Not now', 'undetermined'],
])('"%s" removes the invitation and leaves the permission %s', async (name, expected) => {
  const services = createServicesWithPush({ permission: 'undetermined' });
  renderScreen(InboxScreen, { services });

  await userEvent.press(await screen.findByRole('button', { name }));

  await waitFor(() => expect(screen.queryByText('Know when you’re needed')).toBeNull());
  expect(services.push.permission).toBe(expected);
});
