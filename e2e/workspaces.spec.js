import accounts from '../dev/accounts.json';
import { expect, test } from './support/fixtures';
import { holdRequests } from './support/network';
import { createApi, createSession } from './support/server';

let admin;
let otherWorkspace;

async function switchWorkspace(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Workspace/ }).click();
  await page.getByRole('button', { name: otherWorkspace.workspaceName }).click();
}

async function showAllTickets(page) {
  await page.getByRole('tab', { name: /^All/ }).click();
}

test.beforeEach(async ({ page, openApp, signInAccount }) => {
  const { workspaceId } = await signInAccount('agent');
  admin = await createSession(accounts.admin);
  const { items: memberships } = await createApi(admin).get('/me/memberships');
  otherWorkspace = memberships.find((membership) => membership.workspaceId !== workspaceId);
  await openApp(admin, { workspaceId });
  await showAllTickets(page);
  await page.getByTestId('ticket-row').first().waitFor();
});

test('a workspace switch opens the tickets of the other workspace', async ({ page }) => {
  const otherApi = createApi({ ...admin, workspaceId: otherWorkspace.workspaceId });
  const { items: tickets } = await otherApi.get('/tickets?filter=all');

  await switchWorkspace(page);
  await showAllTickets(page);

  await expect(page.getByTestId('ticket-row').first()).toContainText(tickets[0].subject);
});

test('no ticket of the previous workspace shows while the next one loads', async ({ page }) => {
  await holdRequests(page, '/tickets');

  await switchWorkspace(page);
  await showAllTickets(page);

  await expect(page.getByTestId('ticket-row')).toHaveCount(0);
});

test('a restart keeps the chosen workspace', async ({ page }) => {
  await switchWorkspace(page);

  await page.reload();

  await expect(page.getByText(otherWorkspace.workspaceName, { exact: true })).toBeVisible();
});
