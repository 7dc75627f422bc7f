import { openScreen, setOffline } from './support/app';
import { SERVER_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { addCustomer, getTicketRows } from './support/inbox';

async function submitTicketForm(page, subject) {
  await page.getByRole('textbox', { name: 'Subject' }).fill(subject);
  await page.getByRole('textbox', { name: 'First message' }).fill('Asked for this by phone.');
  await page.getByRole('button', { name: 'Create ticket' }).click();
}

function waitForTicketScreen(page) {
  return page.waitForFunction(() => window.covedesk.getRouteName() === 'Ticket');
}

test('acceptance check 12: a ticket started from a customer is prefilled and joins their history', async ({
  page,
  workspace,
  openApp,
  createApi,
}) => {
  await addCustomer(createApi(workspace.agent), {
    name: 'Maya Okafor',
    organization: 'Brightline Studio',
  });
  await openApp(workspace.agent);
  await openScreen(page, 'Customers');
  await page.getByRole('button', { name: 'Maya Okafor' }).click();
  await expect(page.getByText('No tickets yet')).toBeVisible();

  await page.getByRole('button', { name: 'New ticket' }).click();
  await expect(page.getByRole('button', { name: 'Requester: Maya Okafor' })).toContainText(
    'Brightline Studio',
  );
  await submitTicketForm(page, 'Move to annual billing');
  await waitForTicketScreen(page);
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('heading', { name: '1 ticket' })).toBeVisible();
  await expect(getTicketRows(page)).toContainText(/Move to annual billing.*Maya Okafor/);
});

test('the requester picker adds a customer who phones in', async ({
  page,
  workspace,
  openApp,
  createApi,
}) => {
  await openApp(workspace.agent);
  await page.getByRole('button', { name: 'New ticket' }).click();

  await page.getByRole('button', { name: 'Choose a customer' }).click();
  await page.getByRole('searchbox').fill('Aiko Tanaka');
  await page.getByRole('button', { name: 'Add customer' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill('aiko@hoshi.example');
  await page.getByRole('button', { name: 'Save' }).click();
  await submitTicketForm(page, 'Change the delivery address');
  await waitForTicketScreen(page);

  const { items } = await createApi(workspace.agent).get('/tickets?filter=mine');
  expect(items).toMatchObject([
    { channel: 'phone', requester: { name: 'Aiko Tanaka', email: 'aiko@hoshi.example' } },
  ]);
});

test('a retry after a lost response creates one ticket', async ({
  page,
  workspace,
  openApp,
  createApi,
}) => {
  const api = createApi(workspace.agent);
  const customer = await addCustomer(api);
  await openApp(workspace.agent);
  await openScreen(page, 'NewTicket', { customerId: customer.id });
  await page.route(
    `${SERVER_URL}/tickets`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const failedRequest = page.waitForEvent('requestfailed');
  await submitTicketForm(page, 'Invoice copy');
  await failedRequest;

  await page.getByRole('button', { name: 'Create ticket' }).click();
  await waitForTicketScreen(page);

  expect((await api.get('/tickets')).items).toHaveLength(1);
});

test('an edited customer is found by their new organization', async ({
  page,
  workspace,
  openApp,
  createApi,
}) => {
  const api = createApi(workspace.agent);
  await addCustomer(api, { name: 'Maya Okafor' });
  await addCustomer(api, { name: 'Jonas Lindqvist', email: 'jonas@fjord.example' });
  await openApp(workspace.agent);
  await openScreen(page, 'Customers');
  await page.getByRole('button', { name: 'Maya Okafor' }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Organization' }).fill('Atelier Lumière');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByPlaceholder('Search name, email or organization').fill('lumiere');

  await expect(page.getByTestId('customer-list').getByRole('button')).toHaveText([/Maya Okafor/]);
});

test('a cached customer opens offline after a restart', async ({
  page,
  workspace,
  openApp,
  createApi,
}) => {
  await addCustomer(createApi(workspace.agent), { name: 'Maya Okafor', phone: '+1 415 555 0142' });
  await openApp(workspace.agent);
  await openScreen(page, 'Customers');
  await page.getByText('Maya Okafor').waitFor();
  await setOffline(page, true);
  await page.reload();

  await page.getByRole('tab', { name: 'Customers' }).click();
  await page.getByRole('button', { name: 'Maya Okafor' }).click();

  await expect(page.getByRole('link', { name: '+1 415 555 0142' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit' })).toBeDisabled();
});
