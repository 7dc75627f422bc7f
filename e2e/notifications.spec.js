import accounts from '../dev/accounts.json';
import { openScreen, setAppState } from './support/app';
import { expect, test } from './support/fixtures';
import { setQuietHours } from './support/quietHours';
import { createApi, createAssignedTicket, createSession, listPushes } from './support/server';

async function assignNewTicket({ admin, agent }, subject = 'Charged twice for January') {
  const ticket = await createAssignedTicket(admin, { subject });
  return createApi(admin).patch(`/tickets/${ticket.id}`, { assigneeId: agent.id });
}

const getInboxTab = (page) => page.getByRole('tab', { name: /^Inbox/ });
const listRegistrations = (page) => page.evaluate(() => window.covedesk.fakes.push.registrations);
const listShownBodies = (page) =>
  page.evaluate(() => window.covedesk.fakes.push.shownNotifications.map(({ body }) => body));

async function waitForToken(page) {
  await expect.poll(() => listRegistrations(page)).toHaveLength(1);
  const [{ token }] = await listRegistrations(page);
  return token;
}

async function listGatewayPushes(token) {
  return (await listPushes()).filter((push) => push.token === token);
}

test('acceptance check 9: an assignment at 23:00 shows no push and increments the badge', async ({
  page,
  workspace,
  openApp,
}) => {
  const api = createApi(workspace.agent);
  await setQuietHours(api, 23);
  await openApp(workspace.agent);
  const token = await waitForToken(page);

  await assignNewTicket(workspace, 'Assigned at night');

  await expect(getInboxTab(page).getByText('1', { exact: true })).toBeVisible();
  // A later push bounds the wait for the one that must not arrive.
  await setQuietHours(api, 12);
  const { number } = await assignNewTicket(workspace, 'Assigned at noon');
  await expect.poll(() => listShownBodies(page)).toEqual([`#${number} · Assigned at noon`]);
  expect(await listGatewayPushes(token)).toEqual([]);
});

test('an assignment at 12:00 shows one push', async ({ page, workspace, openApp }) => {
  await setQuietHours(createApi(workspace.agent), 12);
  await openApp(workspace.agent);
  const token = await waitForToken(page);

  const { number, subject } = await assignNewTicket(workspace);

  await expect.poll(() => listShownBodies(page)).toEqual([`#${number} · ${subject}`]);
  expect(await listGatewayPushes(token)).toEqual([]);
});

test('the bell lists an event that arrived in quiet hours', async ({
  page,
  workspace,
  openApp,
}) => {
  await setQuietHours(createApi(workspace.agent), 23);
  await assignNewTicket(workspace);
  await openApp(workspace.agent);

  await page.getByRole('button', { name: 'Notifications: 1 unread' }).click();

  await expect(page.getByRole('button', { name: /^Ticket assigned to you/ })).toContainText(
    'During quiet hours',
  );
});

test('an app in the background gets its push through the gateway', async ({
  page,
  workspace,
  openApp,
}) => {
  await openApp(workspace.agent);
  const token = await waitForToken(page);
  await setAppState(page, 'background');

  await assignNewTicket(workspace);

  await expect
    .poll(() => listGatewayPushes(token))
    .toMatchObject([{ title: 'Ticket assigned to you' }]);
  expect(await listShownBodies(page)).toEqual([]);
});

test('a tap on a push opens its ticket', async ({ page, workspace, openApp }) => {
  await openApp(workspace.agent);
  const { subject } = await assignNewTicket(workspace);
  await expect.poll(() => listShownBodies(page)).toHaveLength(1);

  await page.evaluate(() => {
    const { push } = window.covedesk.fakes;
    push.tapNotification(push.shownNotifications[0].data);
  });

  await expect(page.getByRole('heading', { name: subject })).toBeVisible();
});

test('opening a ticket reads its notifications on every device', async ({
  page,
  workspace,
  openApp,
  openSecondDevice,
}) => {
  await assignNewTicket(workspace);
  await openApp(workspace.agent);
  const secondPage = await openSecondDevice(await createSession(workspace.agent));
  await secondPage.getByRole('button', { name: 'Notifications: 1 unread' }).waitFor();

  await page.getByTestId('ticket-row').click();

  await expect(
    secondPage.getByRole('button', { name: 'Notifications', exact: true }),
  ).toBeVisible();
});

test('a workspace switch registers the same token under the new workspace', async ({
  page,
  openApp,
}) => {
  const admin = await createSession(accounts.admin);
  const { items: memberships } = await createApi(admin).get('/me/memberships');
  await openApp(admin, { workspaceId: memberships[0].workspaceId });
  const token = await waitForToken(page);

  await openScreen(page, 'WorkspacePicker');
  await page.getByRole('button', { name: memberships[1].workspaceName }).click();

  await expect
    .poll(() => listRegistrations(page))
    .toEqual(memberships.map(({ workspaceId }) => ({ token, workspaceId })));
});

test('quiet hours that are edited in the app reach the server', async ({
  page,
  workspace,
  openApp,
}) => {
  await openApp(workspace.agent);
  await openScreen(page, 'NotificationSettings');

  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await page.getByRole('button', { name: 'From: 10:00 PM' }).click();
  await page.getByLabel('HH:mm').fill('21:30');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('button', { name: 'Timezone' }).click();
  await page.getByPlaceholder('Search city').fill('tokyo');
  await page.getByRole('radio', { name: 'Tokyo' }).click();

  await expect
    .poll(() => createApi(workspace.agent).get('/me/notification-prefs'))
    .toMatchObject({
      quietStart: '21:30',
      quietEnd: '07:00',
      quietWeekdays: ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'sunday'],
      quietTz: 'Asia/Tokyo',
    });
});

test('quiet hours follow a change of the device timezone', async ({ page, workspace, openApp }) => {
  await openApp(workspace.agent);
  await openScreen(page, 'NotificationSettings');

  await setAppState(page, 'background');
  await page.evaluate(() => {
    window.covedesk.fakes.deviceInfo.settings.timeZone = 'Asia/Kathmandu';
  });
  await setAppState(page, 'active');

  await expect(page.getByText('Kathmandu · GMT+5:45')).toBeVisible();
});
