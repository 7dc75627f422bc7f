import { openScreen, setOffline } from '../support/app';
import { addCustomer, getTicketRows } from '../support/inbox';
import { failRequests, holdRequests, stubResponse } from '../support/network';

const CUSTOMER_PATH_PATTERN = /^\/customers\//;
const BOOKINGS_PATH = '/bookings/upcoming';
const DAY_MS = 24 * 60 * 60_000;

function createBooking(dayOffset) {
  const day = new Date(Date.now() + dayOffset * DAY_MS).toISOString().slice(0, 10);
  return { id: day, startsAt: `${day}T19:00:00Z`, endsAt: `${day}T19:30:00Z` };
}

function openList({ page }) {
  return openScreen(page, 'Customers');
}

async function openRequester({ page, api }) {
  const { items } = await api.get('/tickets?filter=mine');
  await openScreen(page, 'Customer', { customerId: items[0].requesterId });
}

async function submitNewCustomer({ page, t }, { name, email }) {
  await openList({ page });
  await page.getByRole('button', { name: t('customers:add'), exact: true }).click();
  await page.getByRole('textbox', { name: t('customers:fields.name') }).fill(name);
  await page.getByRole('textbox', { name: t('customers:fields.email') }).fill(email);
  await page.getByRole('button', { name: t('common:actions.save') }).click();
}

export default [
  { name: 'list', show: openList },
  { name: 'list-empty', isIsolated: true, show: openList },
  {
    name: 'list-loading',
    isLoading: true,
    prepare: ({ page }) => holdRequests(page, '/customers'),
    show: openList,
  },
  { name: 'list-error', prepare: ({ page }) => failRequests(page, '/customers'), show: openList },
  {
    name: 'list-no-results',
    async show({ page, t }) {
      await openList({ page });
      await page.getByPlaceholder(t('customers:searchPlaceholder')).fill('zeppelin');
      await page.getByRole('heading', { name: t('common:search.noResultsTitle') }).waitFor();
    },
  },
  {
    name: 'add-invalid',
    show: (context) => submitNewCustomer(context, { name: '', email: 'maya@' }),
  },
  {
    name: 'add-duplicate',
    isIsolated: true,
    prepare: ({ api }) => addCustomer(api, { email: 'maya@brightline.example' }),
    async show({ page, t }) {
      await submitNewCustomer({ page, t }, { name: 'Maya', email: 'Maya@Brightline.example' });
      await page.getByText(t('customers:form.useExisting')).waitFor();
    },
  },
  { name: 'detail', show: openRequester },
  {
    name: 'detail-meetings',
    prepare: ({ page }) => stubResponse(page, BOOKINGS_PATH, { items: [1, 6].map(createBooking) }),
    show: openRequester,
  },
  {
    name: 'detail-meetings-error',
    prepare: ({ page }) => failRequests(page, BOOKINGS_PATH),
    show: openRequester,
  },
  {
    name: 'detail-loading',
    isLoading: true,
    prepare: ({ page }) => holdRequests(page, CUSTOMER_PATH_PATTERN),
    show: openRequester,
  },
  {
    name: 'detail-error',
    prepare: ({ page }) => failRequests(page, CUSTOMER_PATH_PATTERN),
    show: openRequester,
  },
  {
    name: 'detail-offline',
    async show({ page, api }) {
      await openRequester({ page, api });
      await getTicketRows(page).first().waitFor();
      await setOffline(page, true);
    },
  },
  {
    name: 'detail-long-content',
    isIsolated: true,
    async show({ page, api }) {
      const customer = await addCustomer(api, {
        name: 'Maximiliane Freifrau von Hohenstein-Oberwaldersdorf',
        email: 'maximiliane.von.hohenstein-oberwaldersdorf@rechnungswesen.example',
        organization: 'Oberwaldersdorfer Maschinenbaugesellschaft',
      });
      await openScreen(page, 'Customer', { customerId: customer.id });
    },
  },
  {
    name: 'edit',
    async show({ page, api, t }) {
      await openRequester({ page, api });
      await page.getByRole('button', { name: t('common:actions.edit'), exact: true }).click();
    },
  },
];
