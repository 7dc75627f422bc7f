import { setOffline } from './support/app';
import { SERVER_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { addCustomer, addTicket, getTicketRows, scrollToEnd, swipeRow } from './support/inbox';

test('acceptance check 2: Mine loads 25 rows, then 5 more at the bottom', async ({
  page,
  openApp,
  signInAccount,
}) => {
  await openApp(await signInAccount('agent'));
  await expect(getTicketRows(page)).toHaveCount(25);

  await scrollToEnd(page.getByTestId('inbox-list'));

  await expect(getTicketRows(page)).toHaveCount(30);
});

test('acceptance check 3: typing sends one search request, 300 ms after the last keystroke', async ({
  page,
  openApp,
  signInAccount,
}) => {
  const searchQueries = [];
  page.on('request', (request) =>
    searchQueries.push(...new URL(request.url()).searchParams.getAll('q')),
  );
  await page.clock.install();
  await openApp(await signInAccount('agent'));
  await page.getByRole('tab', { name: 'All' }).click();
  await getTicketRows(page).first().waitFor();
  await page.clock.pauseAt(Date.now() + 5000);

  for (const character of 'refund') {
    await page.getByRole('searchbox').press(character);
    await page.clock.runFor(299);
  }
  expect(searchQueries).toEqual([]);
  await page.clock.runFor(1);
  await expect.poll(() => searchQueries).toEqual(['refund']);

  await page.clock.resume();
  await expect(getTicketRows(page).first()).toContainText(/refund/i);
  expect(searchQueries).toEqual(['refund']);
});

test('a request from the contact page appears live in Unassigned', async ({
  page,
  context,
  workspace,
  openApp,
}) => {
  await openApp(workspace.agent);
  await page.getByRole('tab', { name: 'Unassigned' }).click();
  await expect(page.getByText('Every ticket has an owner.')).toBeVisible();

  const contactPage = await context.newPage();
  await contactPage.goto(`${SERVER_URL}/contact/${workspace.workspaceId}`);
  await contactPage.getByLabel('Name').fill('Jonas Lindqvist');
  await contactPage.getByLabel('Email').fill('jonas@fjord.example');
  await contactPage.getByLabel('Subject').fill('Export stops halfway');
  await contactPage.getByLabel('Message').fill('The CSV has 500 of 1,000 rows.');
  await contactPage.getByRole('button').click();

  await expect(
    page.getByRole('button', { name: 'Export stops halfway, Unread, Jonas Lindqvist' }),
  ).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Unassigned 1' })).toBeVisible();
});

test('swiping a row and tapping Take moves the ticket to Mine', async ({
  page,
  workspace,
  openApp,
  createApi,
}) => {
  const api = createApi(workspace.admin);
  await addTicket(api, await addCustomer(api), { subject: 'Invoice copy' });
  await openApp(workspace.agent);
  await page.getByRole('tab', { name: 'Unassigned' }).click();

  await swipeRow(getTicketRows(page));
  await page.getByRole('button', { name: 'Take' }).click();

  await expect(page.getByText('No tickets here')).toBeVisible();
  await page.getByRole('tab', { name: 'Mine 1' }).click();
  await expect(getTicketRows(page)).toContainText('Invoice copy');
});

test('swiping a row and tapping Solve solves the ticket', async ({
  page,
  workspace,
  openApp,
  createApi,
}) => {
  const api = createApi(workspace.agent);
  await addTicket(api, await addCustomer(api), { assigneeId: workspace.agent.id });
  await openApp(workspace.agent);

  await swipeRow(getTicketRows(page));
  await page.getByRole('button', { name: 'Solve' }).click();

  await expect(getTicketRows(page)).toContainText('Solved');
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar' });

  test('a mirrored swipe reveals the actions', async ({ page, workspace, openApp, createApi }) => {
    const api = createApi(workspace.agent);
    await addTicket(api, await addCustomer(api), { assigneeId: workspace.agent.id });
    await openApp(workspace.agent);

    await swipeRow(getTicketRows(page));
    await page.getByRole('button', { name: 'حل', exact: true }).click();

    await expect(getTicketRows(page)).toContainText('محلولة');
  });
});

test('a live update changes a row without moving a scrolled list', async ({
  page,
  workspace,
  openApp,
  createApi,
}) => {
  const api = createApi(workspace.agent);
  const requester = await addCustomer(api);
  const assigneeId = workspace.agent.id;
  const oldestTicket = await addTicket(api, requester, { subject: 'Oldest request', assigneeId });
  await Promise.all(Array.from({ length: 9 }, () => addTicket(api, requester, { assigneeId })));
  await openApp(workspace.agent);
  const row = page.getByRole('button', { name: 'Oldest request' });
  await row.scrollIntoViewIfNeeded();
  await expect(row).toBeInViewport();
  const expectedBox = await row.boundingBox();

  await createApi(workspace.admin).patch(`/tickets/${oldestTicket.id}`, { priority: 'urgent' });

  await expect(row).toContainText('Urgent');
  await page.waitForFunction(() => !window.covedesk.queryClient.isFetching());
  expect(await row.boundingBox()).toEqual(expectedBox);
});

test('cached tickets are read-only under the Offline banner after a restart', async ({
  page,
  workspace,
  openApp,
  createApi,
}) => {
  const api = createApi(workspace.agent);
  await addTicket(api, await addCustomer(api), {
    subject: 'Invoice copy',
    assigneeId: workspace.agent.id,
  });
  await openApp(workspace.agent);
  await getTicketRows(page).waitFor();

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByText('Offline · Showing tickets from')).toBeVisible();
  await expect(getTicketRows(page)).toContainText('Invoice copy');
  await expect(page.getByRole('tab', { name: 'Mine 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'New ticket' })).toBeHidden();
});
