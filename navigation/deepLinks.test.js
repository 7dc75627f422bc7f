import { waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../dev/fakes';
import { getCurrentRoute } from '../test/render';
import { renderApp } from '../test/renderApp';
import { parseDeepLink } from './deepLinks';

test.each([
  ['covedesk://calendar', { name: 'Calendar' }],
  ['covedesk://tickets/a1-b2', { name: 'Ticket', params: { ticketId: 'a1-b2' } }],
  [
    'covedesk://chats/c3?workspaceId=w4',
    { name: 'Chat', params: { chatId: 'c3' }, workspaceId: 'w4' },
  ],
])('parses %s', (url, expected) => {
  expect(parseDeepLink(url)).toEqual(expected);
});

test.each([
  null,
  'covedesk://',
  'covedesk://unknown',
  'covedesk://tickets/..%2Fsessions',
  'covedesk://tickets/%',
  'other://tickets/a1',
])('ignores %s', (url) => {
  expect(parseDeepLink(url)).toBeNull();
});

test('a reload does not reopen the launch link', async () => {
  const services = createFakeServices();
  services.links.initialUrl = 'covedesk://settings';
  const { unmount } = await renderApp({ services });
  await waitFor(() => expect(getCurrentRoute().name).toBe('Settings'));

  unmount();
  await renderApp({ services });

  expect(getCurrentRoute().name).toBe('Inbox');
});
