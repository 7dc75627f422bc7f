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
