import { openScreen, setOffline } from '../support/app';
import { failRequests, holdRequests, stubResponse } from '../support/network';

// These scenes fix the clock at Tuesday 09:41 in the device's zone, so each state shows at any hour.
const parseLocalTime = (dayOfMonth, time) => Date.parse(`2027-01-${dayOfMonth}T${time}:00-05:00`);
const NOW = parseLocalTime(12, '09:41');
const SLOT_MS = 30 * 60_000;
const SLOTS_PATH = '/bookings/slots';

function createBooking(dayOfMonth, time, name, organization, overrides) {
  const startTime = parseLocalTime(dayOfMonth, time);
  return {
    id: String(startTime),
    customer: { id: name, name, organization },
    startsAt: new Date(startTime),
    endsAt: new Date(startTime + SLOT_MS),
    meetingUrl: 'https://zoom.us/j/5550142',
    provider: 'zoom',
    status: 'scheduled',
    ...overrides,
  };
}

const BOOKINGS = [
  createBooking(11, '11:00', 'Noah Becker', 'Becker & Söhne'),
  createBooking(12, '09:00', 'Elena Moretti', 'Moretti Ceramics'),
  createBooking(12, '10:00', 'Maya Okafor', 'Brightline Studio'),
  createBooking(12, '14:30', 'Jonas Lindqvist', 'Fjord Analytics', {
    status: 'rescheduled',
    provider: 'meet',
    meetingUrl: 'https://meet.google.com/abc-defg-hij',
  }),
  createBooking(12, '16:00', 'Aiko Tanaka', 'Kumo Labs', {
    status: 'cancelled',
    cancelReason: 'Customer asked',
  }),
  createBooking(14, '13:00', 'Rafael Costa', 'Trilha Outdoor'),
];

const LONG_NAME = 'Maximiliane Alexandra von Hohenberg-Lichtenstein';
const LONG_ORGANIZATION = 'Donaudampfschifffahrtsgesellschaft Logistik und Spedition GmbH';
const LONG_BOOKINGS = [
  createBooking(12, '09:30', LONG_NAME, LONG_ORGANIZATION, {
    status: 'rescheduled',
    provider: 'other',
    meetingUrl: `https://video.example/join/${'0123456789'.repeat(20)}`,
  }),
  createBooking(12, '11:30', LONG_NAME, LONG_ORGANIZATION, {
    status: 'cancelled',
    cancelReason: 'The whole team is at a trade fair this week. '.repeat(11),
  }),
];

const SLOTS = [12, 13, 14, 15, 18, 19, 20, 21, 22, 25].flatMap((dayOfMonth) =>
  ['10:30', '11:00', '11:30', '13:00', '13:30', '15:00', '15:30', '16:00', '16:30'].map((time) => ({
    startsAt: new Date(parseLocalTime(dayOfMonth, time)),
  })),
);

const serveItems = (path, items) => (page) => stubResponse(page, path, { items });

function pressButton({ page, t }, key) {
  return page
    .getByRole('button', { name: t(`calendar:${key}`), exact: true })
    .first()
    .click();
}

function chooseSlot({ page, t }) {
  return page
    .getByRole('radiogroup', { name: t('calendar:slots.periods.afternoon') })
    .getByRole('radio')
    .nth(1)
    .click();
}

/** Each step is the translation key of a button to press, or a function of the scene's context. */
function createScene(name, steps, { stubRoute, now = NOW, isLoading } = {}) {
  return {
    name,
    isLoading,
    async prepare({ page }) {
      await page.clock.setSystemTime(now);
      await serveItems('/bookings', BOOKINGS)(page);
      await serveItems(SLOTS_PATH, SLOTS)(page);
      await stubRoute?.(page);
    },
    async show(context) {
      await openScreen(context.page, 'Calendar');
      for (const step of steps) {
        await (typeof step === 'string' ? pressButton(context, step) : step(context));
      }
    },
  };
}

async function disconnectAfterLoad({ page }) {
  await page.getByText('Fjord Analytics').last().waitFor();
  await setOffline(page, true);
}

async function submitTakenSlot({ page, t }) {
  await failRequests(page, /\/reschedule$/, 409, 'slot_unavailable');
  await page.getByRole('dialog').getByRole('button').last().click();
  await page.getByText(t('calendar:slots.conflictTitle')).waitFor();
}

async function openCustomerForm({ page, api }) {
  const { items } = await api.get('/customers?q=okafor');
  await openScreen(page, 'BookMeeting', { customerId: items[0].id });
}

export default [
  { name: 'sample-data', show: ({ page }) => openScreen(page, 'Calendar') },
  createScene('today', []),
  createScene('ended', [], { now: parseLocalTime(12, '14:35') }),
  createScene('long-content', [], { stubRoute: serveItems('/bookings', LONG_BOOKINGS) }),
  createScene('empty', [({ page }) => page.getByRole('radio').nth(6).click()]),
  createScene('loading', [], {
    stubRoute: (page) => holdRequests(page, '/bookings'),
    isLoading: true,
  }),
  createScene('error', [], { stubRoute: (page) => failRequests(page, '/bookings') }),
  createScene('offline', [disconnectAfterLoad]),
  createScene('cancel', ['card.cancel']),
  createScene('cancel-invalid', ['card.cancel', 'cancel.title']),
  createScene('reschedule', ['reschedule.title', chooseSlot]),
  createScene('reschedule-conflict', ['reschedule.title', chooseSlot, submitTakenSlot]),
  createScene('slots-empty', ['reschedule.title'], { stubRoute: serveItems(SLOTS_PATH, []) }),
  createScene('slots-loading', ['reschedule.title'], {
    stubRoute: (page) => holdRequests(page, SLOTS_PATH),
    isLoading: true,
  }),
  createScene('slots-error', ['book.title'], {
    stubRoute: (page) => failRequests(page, SLOTS_PATH),
  }),
  createScene('book', ['book.title']),
  createScene('book-for-customer', [openCustomerForm, chooseSlot]),
];
