import { act, fireEvent, screen } from '@testing-library/react-native';

import TicketChips from '../../components/ticket/TicketChips';
import { useInboxEffects } from '../../hooks/useInboxEffects';
import { useWorkspaceRefetch } from '../../hooks/useWorkspaceRefetch';
import { USER } from '../../test/account';
import { fakeApi } from '../../test/fakeApi';
import { fakeSocket } from '../../test/fakeSocket';
import { renderScreen } from '../../test/render';
import { createPage, createTicket } from '../../test/ticketFixtures';
import { holdResponse } from '../../test/ticketScreen';
import InboxScreen from './InboxScreen';

// Each row render calls TicketChips once, so this mock counts row renders.
jest.mock('../../components/ticket/TicketChips', () => jest.fn(() => null));

const REFUND_TICKET = createTicket({ id: 'refund', subject: 'Refund', version: 2, isUnread: true });
const EXPORT_TICKET = createTicket({ id: 'export', subject: 'Export', version: 2 });
const UPDATED_EXPORT_TICKET = { ...EXPORT_TICKET, priority: 'urgent', version: 3 };

function LiveInbox(screenProps) {
  useInboxEffects();
  useWorkspaceRefetch();
  return <InboxScreen {...screenProps} />;
}

function advanceTime(durationMs = 2000) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function receiveEvent(eventName, payload) {
  await fakeSocket.receive(eventName, payload);
  await advanceTime();
}

function scrollTo(y) {
  fireEvent.scroll(screen.getByTestId('inbox-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: 3000 },
      layoutMeasurement: { width: 390, height: 600 },
    },
  });
}

function getRowSubjects() {
  return screen.getAllByText(/^(Refund|Export)$/).map((text) => text.props.children);
}

beforeEach(async () => {
  jest.useFakeTimers();
  fakeApi.on('GET /tickets', createPage([REFUND_TICKET, EXPORT_TICKET]));
  renderScreen(LiveInbox);
  await screen.findByText('Export');
  fakeApi.on('GET /tickets', () =>
    createPage([{ ...UPDATED_EXPORT_TICKET }, { ...REFUND_TICKET }]),
  );
  TicketChips.mockClear();
});

afterEach(() => {
  jest.useRealTimers();
});

test('an update that reorders the list re-renders one row', async () => {
  await receiveEvent('ticket:updated', UPDATED_EXPORT_TICKET);

  expect(getRowSubjects()).toEqual(['Export', 'Refund']);
  expect(TicketChips.mock.calls.map(([{ ticket }]) => ticket.id)).toEqual(['export']);
});

test('a burst of 100 updates causes two refetches', async () => {
  for (let index = 0; index < 100; index += 1) {
    await fakeSocket.receive('ticket:updated', { ...EXPORT_TICKET, version: 3 + index });
    await advanceTime(30);
  }
  await advanceTime(20_000);

  expect(fakeApi.getRequests('GET /tickets').slice(1)).toHaveLength(2);
});

test("lists a ticket that arrives during a segment's first load", async () => {
  const sendResponse = holdResponse('GET /tickets');
  fireEvent.press(screen.getByRole('tab', { name: /All/ }));
  await advanceTime();
  fakeApi.on('GET /tickets', createPage([EXPORT_TICKET, REFUND_TICKET]));
  await receiveEvent('ticket:updated', EXPORT_TICKET);

  await sendResponse(createPage([REFUND_TICKET]));
  await advanceTime();

  expect(getRowSubjects()).toEqual(['Export', 'Refund']);
});

test('ticket:counts sets the segment counts', async () => {
  await receiveEvent('ticket:counts', { byAssignee: { [USER.id]: 7 }, unassigned: 2, all: 12 });

  expect(screen.getByRole('tab', { name: /Mine/ })).toHaveTextContent('Mine7');
});

test('workspace:changed refetches the rows and counts', async () => {
  const counts = { mine: 0, unassigned: 9, all: 9 };
  fakeApi.on('GET /tickets', { ...createPage([EXPORT_TICKET]), counts });

  await receiveEvent('workspace:changed', {});

  expect(getRowSubjects()).toEqual(['Export']);
  expect(screen.getByRole('tab', { name: /Unassigned/ })).toHaveTextContent('Unassigned9');
});

test('ticket:read clears the unread state', async () => {
  await receiveEvent('ticket:read', { ticketId: 'refund' });

  expect(screen.getByLabelText(/^Refund/)).not.toHaveAccessibleName(/Unread/);
});

describe('while the list is scrolled', () => {
  beforeEach(() => scrollTo(400));

  test('an update changes its row in place', async () => {
    await receiveEvent('ticket:updated', UPDATED_EXPORT_TICKET);

    expect(screen.getByLabelText(/^Export/)).toHaveAccessibleName(/Urgent/);
    expect(getRowSubjects()).toEqual(['Refund', 'Export']);
  });

  test('the order catches up on a return to the top', async () => {
    await receiveEvent('ticket:updated', UPDATED_EXPORT_TICKET);

    scrollTo(0);
    await advanceTime();

    expect(getRowSubjects()).toEqual(['Export', 'Refund']);
  });

  test('a ticket that leaves the segment is removed', async () => {
    await receiveEvent('ticket:updated', { ...UPDATED_EXPORT_TICKET, assigneeId: 'user-2' });

    expect(getRowSubjects()).toEqual(['Refund']);
  });

  test('an event with an older version is ignored', async () => {
    await receiveEvent('ticket:updated', { ...EXPORT_TICKET, priority: 'low', version: 1 });

    expect(screen.getByLabelText(/^Export/)).toHaveAccessibleName(/Normal/);
  });

  test.each([
    { readerIds: ['user-2'], expectedLabel: /^Export, Unread/ },
    { readerIds: [USER.id], expectedLabel: /^Export, Maya/ },
  ])('readerIds $readerIds decide the unread state', async ({ readerIds, expectedLabel }) => {
    await receiveEvent('ticket:updated', { ...UPDATED_EXPORT_TICKET, isUnread: true, readerIds });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});
