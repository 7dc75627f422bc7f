import { setOffline, waitForIdleQueries, waitForSocket } from './support/app';
import { SERVER_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { holdRequests, stubResponse } from './support/network';
import { createAssignedTicket } from './support/server';

const SUBJECT = 'Export to CSV stops halfway';

test.beforeEach(async ({ page, workspace, openApp }) => {
  await createAssignedTicket(workspace.agent, { subject: SUBJECT });
  const pushRegistration = page.waitForResponse(`${SERVER_URL}/push/tokens`);
  await openApp(workspace.agent);
  await pushRegistration;
  await page.getByText(SUBJECT).waitFor();
  await waitForIdleQueries(page);
});

test('a cold start takes at most 4 requests', async ({ page }) => {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await page.reload();
  await waitForSocket(page);
  await waitForIdleQueries(page);

  const apiUrls = requestUrls.filter((url) => url.startsWith(SERVER_URL));
  expect(apiUrls.length, apiUrls.join('\n')).toBeLessThanOrEqual(4);
});

test('a cold start shows cached rows before any response', async ({ page }) => {
  await holdRequests(page, /./);

  await page.reload();

  await expect(page.getByText(SUBJECT)).toBeVisible();
});

test('an app that started offline catches up when the network returns', async ({
  page,
  workspace,
}) => {
  await setOffline(page, true);
  await page.reload();
  await page.getByText('Offline', { exact: true }).waitFor();
  await createAssignedTicket(workspace.agent, { subject: 'Cannot add a second seat' });

  await setOffline(page, false);

  await expect(page.getByText('Cannot add a second seat')).toBeVisible();
});

test('a crash is reported, and Restart recovers from it', async ({ page, problems }) => {
  const restoreTickets = await stubResponse(page, '/tickets', { items: [{ id: 'malformed' }] });
  const reportResponse = page.waitForResponse(`${SERVER_URL}/crash-reports`);

  await page.reload();
  expect((await reportResponse).status()).toBe(204);
  await restoreTickets();
  await page.getByRole('button', { name: 'Restart Covedesk' }).click();

  await expect(page.getByText(SUBJECT)).toBeVisible();
  expect(problems.splice(0)).toEqual([expect.stringContaining('TypeError')]);
});
