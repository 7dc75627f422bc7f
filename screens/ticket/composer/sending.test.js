import { act, fireEvent, screen } from '@testing-library/react-native';

import { LIGHT_THEME } from '../../../constants/themes';
import { MAX_BODY_LENGTH } from '../../../constants/tickets';
import { SEEN_DELAY_MS } from '../../../hooks/useSeenMessage';
import { setAppState } from '../../../test/appState';
import { createErrorResponse, fakeApi, TIMEOUT } from '../../../test/fakeApi';
import { fakeSocket } from '../../../test/fakeSocket';
import { setOffline } from '../../../test/render';
import { createPage, createTicket } from '../../../test/ticketFixtures';
import {
  createMessage,
  createSentMessage,
  getInput,
  getSendButton,
  getSentBodies,
  holdResponse,
  LIST_ROUTE,
  pressControl,
  pressSend,
  renderTicketScreen,
  saveDraft,
  SEND_ROUTE,
  typeText,
  waitForInputValue,
} from '../../../test/ticketScreen';

async function sendText(text) {
  typeText(text);
  return pressSend();
}

test('moves a sent reply from the input to the thread', async () => {
  await renderTicketScreen();

  const request = await sendText('  Refunded.\n');

  expect(request).toMatchObject({ body: 'Refunded.', isInternal: false });
  expect(await screen.findByText('Refunded.')).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('');
});

test('gives the next message a new idempotency key', async () => {
  await renderTicketScreen();
  const firstRequest = await sendText('Thanks!');
  await waitForInputValue('');

  const secondRequest = await sendText('Thanks!');

  expect(secondRequest.idempotencyKey).not.toBe(firstRequest.idempotencyKey);
});

test('does not send white space', async () => {
  await renderTicketScreen();

  typeText(' \n ');

  expect(getSendButton()).toBeDisabled();
});

test('names the limit of a body that is too long', async () => {
  await renderTicketScreen();

  typeText('a'.repeat(MAX_BODY_LENGTH + 1));

  expect(screen.getByText('Too long. The character limit is 20,000.')).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});

test('holds a reply as a draft while offline, and does not send it afterwards', async () => {
  await renderTicketScreen();
  await setOffline(true);
  typeText('Refunded.');
  expect(getSendButton()).toBeDisabled();

  await setOffline(false);

  expect(getInput()).toHaveDisplayValue('Refunded.');
  expect(getSentBodies()).toEqual([]);
});

test('fetches the new status after a send while the socket is down', async () => {
  await renderTicketScreen({ ticket: { status: 'new' } });
  await fakeSocket.disconnect();
  fakeApi.on('GET /tickets/ticket-1', createTicket({ status: 'open', version: 2 }));

  await sendText('Refunded.');

  expect(await screen.findByText('Open')).toBeOnTheScreen();
});

describe('in Note mode', () => {
  beforeEach(async () => {
    await renderTicketScreen();
    await pressControl('Note', 'tab');
  });

  test('the composer is tinted', () => {
    expect(screen.getByTestId('composer')).toHaveStyle({
      backgroundColor: LIGHT_THEME.colors.note,
    });
  });

  test('the message after a note is a note too', async () => {
    await sendText('Looks like fraud.');
    await waitForInputValue('');

    await sendText('Do not refund yet.');

    expect(getSentBodies().map(({ isInternal }) => isInternal)).toEqual([true, true]);
  });
});

describe('while a send is under way', () => {
  let request;
  let respond;

  beforeEach(async () => {
    respond = holdResponse(SEND_ROUTE);
    await renderTicketScreen();
    request = await sendText('Refunded.');
    await screen.findByRole('button', { name: 'Send reply', busy: true });
  });

  test('a second tap sends nothing', async () => {
    await pressControl('Send reply');

    expect(getSentBodies()).toHaveLength(1);
  });

  test('the audience cannot change', async () => {
    await pressControl('Note', 'tab');

    expect(screen.getByRole('tab', { name: 'Public' })).toBeSelected();
  });

  test('text typed after the tap is kept', async () => {
    typeText('Refunded. Anything else?');

    await respond(createSentMessage(request));

    await waitForInputValue('Anything else?');
  });

  test('a late response does not undo Sent', async () => {
    await fakeSocket.receive('ticket:message', {
      ...createSentMessage(request),
      deliveryStatus: 'sent',
    });

    await respond(createSentMessage(request));

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });
});

describe('after a lost response', () => {
  let lostRequest;

  beforeEach(async () => {
    fakeApi.on(SEND_ROUTE, TIMEOUT);
    await renderTicketScreen();
    lostRequest = await sendText('Refunded.');
    await screen.findByText(/couldn’t confirm this was sent/);
  });

  test('Retry repeats the same request', async () => {
    fakeApi.on(SEND_ROUTE, createSentMessage(lostRequest));

    await pressControl('Retry');

    await waitForInputValue('');
    expect(getSentBodies()).toEqual([lostRequest, lostRequest]);
  });

  test('an event with the stored message clears the draft and the error', async () => {
    await fakeSocket.receive('ticket:message', createSentMessage(lostRequest));

    expect(getInput()).toHaveDisplayValue('');
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('an edited draft is kept, and the agent learns that the first version was sent', async () => {
    fakeApi.on(SEND_ROUTE, createErrorResponse(409, 'idempotency_key_reused'));
    fakeApi.on(LIST_ROUTE, createPage([createSentMessage(lostRequest), createMessage()]));
    typeText('I refunded $49.');

    await pressControl('Retry');

    expect(await screen.findByText(/earlier version was already sent/)).toBeOnTheScreen();
    expect(screen.getByText('Refunded.')).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('I refunded $49.');
  });
});

test('drops a restored draft that the thread shows as sent', async () => {
  const draft = { body: 'Refunded.', idempotencyKey: 'key-1' };
  saveDraft(draft);

  await renderTicketScreen({ messages: [createSentMessage(draft), createMessage()] });

  expect(getInput()).toHaveDisplayValue('');
});

describe('a message from someone else', () => {
  const newMessage = createMessage({ id: 'message-2', body: 'Never mind, found it.' });

  const scrollUp = () =>
    fireEvent.scroll(screen.getByTestId('message-list'), {
      nativeEvent: {
        contentOffset: { y: 600 },
        contentSize: { height: 3000 },
        layoutMeasurement: { height: 500 },
      },
    });

  afterEach(() => jest.useRealTimers());

  test('is shown by Send, which keeps the draft', async () => {
    fakeApi.on(SEND_ROUTE, createErrorResponse(409, 'unseen_messages'));
    await renderTicketScreen();
    fakeApi.on(LIST_ROUTE, createPage([newMessage, createMessage()]));

    await sendText('Refunded.');

    expect(await screen.findByText(/a new message arrived/)).toBeOnTheScreen();
    expect(screen.getByText('Never mind, found it.')).toBeOnTheScreen();
    expect(await pressSend()).toMatchObject({ body: 'Refunded.', lastSeenMessageId: 'message-2' });
  });

  test.each([
    ['is seen after it has been on screen', () => {}, 2 * SEEN_DELAY_MS, 'message-2'],
    ['is unseen just after it arrives', () => {}, 0, 'message-1'],
    ['is unseen while the agent reads older messages', scrollUp, 2 * SEEN_DELAY_MS, 'message-1'],
    [
      'is unseen while the app is in the background',
      () => setAppState('background'),
      2 * SEEN_DELAY_MS,
      'message-1',
    ],
  ])('%s', async (_, arrange, elapsedMs, expectedSeenId) => {
    jest.useFakeTimers();
    await renderTicketScreen();
    await arrange();

    await fakeSocket.receive('ticket:message', newMessage);
    await screen.findByText(newMessage.body);
    await act(() => jest.advanceTimersByTimeAsync(elapsedMs));

    expect(await sendText('Refunded.')).toMatchObject({ lastSeenMessageId: expectedSeenId });
  });
});
