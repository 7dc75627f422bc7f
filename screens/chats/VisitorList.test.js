import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createChat, createVisitor, renderWithChatEffects } from '../../test/chatFixtures';
import { createErrorResponse, fakeApi } from '../../test/fakeApi';
import { fakeSocket } from '../../test/fakeSocket';
import { getCurrentRoute } from '../../test/render';
import VisitorList from './VisitorList';

async function renderVisitor(fields) {
  fakeApi.on('GET /visitors', { items: [createVisitor(fields)], nextCursor: null });
  renderWithChatEffects(VisitorList);
  await screen.findByText('Visitor · Spain');
}

function receiveUpdate(visitors, isTruncated = false) {
  return fakeSocket.receive('visitor:update', { visitors, visitorCount: 1, isTruncated });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('keeps the time on site running', async () => {
  await renderVisitor({ arrivedAt: new Date(Date.now() - 58_000).toISOString() });

  await act(async () => jest.advanceTimersByTime(5000));

  expect(screen.getByText('1m 3s')).toBeVisible();
});

test('follows a visitor to another page', async () => {
  await renderVisitor();

  await receiveUpdate([createVisitor({ pageUrl: 'https://shop.example/checkout' })]);

  expect(await screen.findByText('/checkout')).toBeVisible();
});

test('applies an arrival and a departure from one batch', async () => {
  await renderVisitor();

  await receiveUpdate([
    createVisitor({ isPresent: false }),
    createVisitor({ id: 'visitor-2', country: 'JP' }),
  ]);

  expect(await screen.findByText('Visitor · Japan')).toBeVisible();
  expect(screen.queryByText('Visitor · Spain')).toBeNull();
});

test('refetches once for a burst of truncated batches', async () => {
  await renderVisitor();

  for (let batchCount = 0; batchCount < 5; batchCount++) {
    await receiveUpdate([], true);
  }

  expect(fakeApi.getRequests('GET /visitors')).toHaveLength(2);
});

test('opens the chat that Start chat creates', async () => {
  fakeApi.on('POST /chats', ({ body }) => createChat({ id: `chat-of-${body.visitorId}` }));
  await renderVisitor();

  fireEvent.press(screen.getByRole('button', { name: 'Start chat' }));

  await waitFor(() => expect(getCurrentRoute().params).toEqual({ chatId: 'chat-of-visitor-1' }));
});

test('says "Capacity reached" when Start chat is refused', async () => {
  fakeApi.on('POST /chats', createErrorResponse(409, 'capacity_reached'));
  await renderVisitor();

  fireEvent.press(screen.getByRole('button', { name: 'Start chat' }));

  expect(await screen.findByText('Capacity reached')).toBeOnTheScreen();
});

test('offers no Start chat for a visitor who is with a teammate', async () => {
  await renderVisitor({ chatId: 'chat-1', chatAgentId: 'user-2' });

  expect(screen.getByText('In a chat')).toBeVisible();
  expect(screen.queryByText('Start chat')).toBeNull();
});
