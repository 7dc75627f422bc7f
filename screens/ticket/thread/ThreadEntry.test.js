import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { LIGHT_THEME } from '../../../constants/themes';
import { fakeApi } from '../../../test/fakeApi';
import { fakeSocket } from '../../../test/fakeSocket';
import { getCurrentRoute } from '../../../test/render';
import { createPage } from '../../../test/ticketFixtures';
import {
  createAttachment,
  createMessage,
  holdResponse,
  LIST_ROUTE,
  mountTicketScreen,
  pressControl,
  renderTicketScreen,
  typeText,
} from '../../../test/ticketScreen';
import ThreadEntry from './ThreadEntry';

// Counts the renders of the real component.
jest.mock('./ThreadEntry', () => jest.fn(jest.requireActual('./ThreadEntry').default));

const COLLEAGUE = { authorType: 'agent', authorId: 'user-2', authorName: 'Priya Nair' };

const renderMessage = (fields) => renderTicketScreen({ messages: [createMessage(fields)] });

test('typing re-renders no message row', async () => {
  await renderTicketScreen();
  expect(ThreadEntry).toHaveBeenCalled();
  ThreadEntry.mockClear();

  typeText('Sorry');
  typeText('Sorry about that');

  expect(ThreadEntry).not.toHaveBeenCalled();
});

test('labels each day once', async () => {
  const getTime = (daysAgo) => new Date(Date.now() - daysAgo * 86_400_000).toISOString();
  const messages = [0, 1, 1].map((daysAgo, index) =>
    createMessage({ id: `message-${index}`, createdAt: getTime(daysAgo) }),
  );

  await renderTicketScreen({ messages });

  expect(screen.getAllByText('Today')).toHaveLength(1);
  expect(screen.getAllByText('Yesterday')).toHaveLength(1);
});

test('loads older messages at the top of the thread', async () => {
  const olderPage = createPage([createMessage({ id: 'message-0', body: 'First question' })]);
  fakeApi.on(LIST_ROUTE, ({ params }) =>
    params.cursor === 'older' ? olderPage : createPage([createMessage()], { nextCursor: 'older' }),
  );
  await renderTicketScreen();

  fireEvent(screen.getByTestId('message-list'), 'endReached');

  expect(await screen.findByText('First question')).toBeOnTheScreen();
});

test('shows a message once if its event arrives twice', async () => {
  const reply = createMessage({ ...COLLEAGUE, id: 'message-2', body: 'On it.' });
  await renderTicketScreen();

  await fakeSocket.receive('ticket:message', reply);
  await fakeSocket.receive('ticket:message', reply);

  expect(await screen.findAllByText('On it.')).toHaveLength(1);
});

test('shows a message that arrives while the thread is loading', async () => {
  const reply = createMessage({ ...COLLEAGUE, id: 'message-2', body: 'On it.' });
  const respond = holdResponse(LIST_ROUTE);
  mountTicketScreen();
  await screen.findByText('Charged twice for January');
  fakeApi.on(LIST_ROUTE, createPage([reply, createMessage()]));

  await fakeSocket.receive('ticket:message', reply);
  await respond(createPage([createMessage()]));

  expect(await screen.findByText('On it.')).toBeOnTheScreen();
});

test('tints a note', async () => {
  await renderMessage({ ...COLLEAGUE, isInternal: true });

  expect(screen.getByTestId('note')).toHaveStyle({ backgroundColor: LIGHT_THEME.colors.note });
});

test('highlights a mention', async () => {
  await renderMessage({
    ...COLLEAGUE,
    isInternal: true,
    body: '👋 @田中 太郎 please check',
    mentions: [{ start: 3, end: 9 }],
  });

  expect(screen.getByText('@田中 太郎')).toHaveStyle({ color: LIGHT_THEME.colors.link });
});

test('makes the text selectable', async () => {
  await renderTicketScreen();

  expect(screen.getByText('I was charged twice.')).toHaveProp('selectable', true);
});

test('gives a message the direction of its own text', async () => {
  await renderMessage({ body: 'شكرًا لك' });

  expect(screen.getByText('شكرًا لك')).toHaveStyle({ writingDirection: 'rtl' });
});

test('opens a link', async () => {
  const { services } = await renderMessage({ body: 'See https://brightline.example.com/billing.' });

  await pressControl('https://brightline.example.com/billing', 'link');

  expect(services.links.openedUrls).toEqual(['https://brightline.example.com/billing']);
});

test.each([
  [{ field: 'status', value: 'solved' }, 'Priya Nair set status to Solved'],
  [{ field: 'priority', value: 'urgent' }, 'Priya Nair set priority to Urgent'],
  [{ field: 'assignee', value: 'Priya Nair', assigneeId: 'user-2' }, 'Priya Nair took this ticket'],
  [
    { field: 'assignee', value: 'Hana Sato', assigneeId: 'user-3' },
    'Priya Nair assigned this to Hana Sato',
  ],
  [{ field: 'assignee' }, 'Priya Nair removed the assignee'],
  [{ field: 'group', value: 'R&D' }, 'Priya Nair moved this to R&D'],
  [{ field: 'group' }, 'Priya Nair removed the group'],
  [{ field: 'tags', addedTags: ['vip', 'refund'] }, 'Priya Nair added “vip · refund” to the tags'],
  [{ field: 'tags', removedTags: ['vip'] }, 'Priya Nair removed “vip” from the tags'],
])('describes the change %j', async (change, expectedText) => {
  await renderMessage({ ...COLLEAGUE, kind: 'change', changes: [change] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [{ isUnverified: true }, 'Unverified address'],
  [{ isAutomatic: true }, 'Automatic reply'],
  [
    { refusedFiles: [{ name: 'video.mov', code: 'attachment_too_large' }] },
    /Not attached: .video\.mov/,
  ],
  [{ ...COLLEAGUE, deliveryStatus: 'sending' }, 'Sending'],
  [{ ...COLLEAGUE, deliveryStatus: 'failed' }, 'Not delivered'],
])('marks a message with %j', async (fields, expectedText) => {
  await renderMessage(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('collapses quoted text until it is requested', async () => {
  await renderMessage({ quotedText: '> Earlier reply' });
  expect(screen.queryByText('> Earlier reply')).toBeNull();

  await pressControl('Show quoted text');

  expect(screen.getByText('> Earlier reply')).toBeOnTheScreen();
});

test('shows Sent when the email has left', async () => {
  await renderMessage({ ...COLLEAGUE, deliveryStatus: 'sending' });

  await fakeSocket.receive(
    'ticket:message',
    createMessage({ ...COLLEAGUE, deliveryStatus: 'sent' }),
  );

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('retries a reply that was not delivered', async () => {
  const retriedReply = createMessage({ ...COLLEAGUE, deliveryStatus: 'sending' });
  await renderMessage({ ...COLLEAGUE, deliveryStatus: 'failed' });
  fakeApi.on('POST /messages/message-1/retry', retriedReply);
  fakeApi.on(LIST_ROUTE, createPage([retriedReply]));

  await pressControl('Retry');

  expect(await screen.findByText('Sending')).toBeOnTheScreen();
});

test('opens a document through the system with a new signed URL', async () => {
  const renewedAttachment = createAttachment({ url: 'https://support.covedesk.test/renewed' });
  fakeApi.on('GET /attachments/attachment-1', renewedAttachment);
  const { services } = await renderMessage({ attachments: [createAttachment()] });

  await pressControl('Open invoice.pdf');

  await waitFor(() => expect(services.files.openedAttachments).toEqual([renewedAttachment]));
});

test('opens an image in the viewer', async () => {
  const attachment = createAttachment({ name: 'photo.jpg', mime: 'image/jpeg' });
  await renderMessage({ attachments: [attachment] });

  await pressControl('Open photo.jpg');

  expect(getCurrentRoute()).toEqual({ name: 'ImageViewer', params: { attachment } });
});
