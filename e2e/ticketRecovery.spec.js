import { randomUUID } from 'node:crypto';

import { setOffline, waitForSocket } from './support/app';
import { expect } from './support/fixtures';
import { failRequests, interceptRequests } from './support/network';
import { createApi, listEmails, waitForEmail } from './support/server';
import { attachFiles, openTicket, PDF_FILE, sendMessage, test } from './support/ticketScreen';

const getReplyInput = (page) => page.getByRole('textbox', { name: 'Public reply' });
const getBubbles = (page, text) => page.getByTestId('message-bubble').filter({ hasText: text });

function postReply(user, ticket, body) {
  return createApi(user).post(`/tickets/${ticket.id}/messages`, {
    body,
    isInternal: false,
    idempotencyKey: randomUUID(),
  });
}

/** Restarts the app on a network that passes requests, but no events. */
async function reopenWithoutSocket(page, ticket) {
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await page.getByTestId('ticket-row').waitFor();
  await openTicket(page, ticket.id);
  await page.waitForFunction(() => !window.covedesk.queryClient.isFetching());
}

test('a failed upload keeps the draft, and Retry sends the file', async ({
  page,
  listMessages,
}) => {
  const restoreUploads = await failRequests(page, '/attachments');
  await getReplyInput(page).fill('Here is the size chart.');
  await attachFiles(page, 'Document', PDF_FILE);
  const retryButton = page.getByRole('button', { name: 'Retry uploading Größe.pdf' });
  await expect(retryButton).toBeVisible();

  await restoreUploads();
  await retryButton.click();
  await expect(retryButton).toBeHidden();
  await page.getByRole('button', { name: 'Send reply' }).click();

  await expect(getBubbles(page, 'Here is the size chart.')).toContainText('Größe.pdf');
  const [{ attachments }] = await listMessages();
  const download = await page.request.get(attachments[0].url);
  expect((await download.body()).equals(PDF_FILE.buffer)).toBe(true);
});

test('a note draft is restored as a note after a restart', async ({ page, listMessages }) => {
  await page.getByRole('tab', { name: 'Note' }).click();
  await page
    .getByRole('textbox', { name: 'Internal note' })
    .pressSequentially('Possible fraud. /third');
  await page.getByRole('button', { name: '/third-party' }).click();
  await attachFiles(page, 'Document', PDF_FILE);
  await expect(page.getByTestId('draft-file')).toBeVisible();

  await page.reload();
  await expect(page.getByTestId('ticket-row')).toContainText('Draft');
  await page.getByTestId('ticket-row').click();

  await expect(page.getByRole('textbox', { name: 'Internal note' })).toHaveValue(
    /^Possible fraud\. We are waiting/,
  );
  await expect(page.getByRole('button', { name: 'Remove Pending' })).toBeVisible();
  await page.getByRole('button', { name: 'Send note' }).click();
  await expect(page.getByTestId('note').filter({ hasText: 'Possible fraud.' })).toContainText(
    'Größe.pdf',
  );
  expect((await listMessages()).filter(({ deliveryStatus }) => deliveryStatus)).toEqual([]);
});

test('Retry after a lost response gives one message and one email', async ({
  page,
  ticket,
  listMessages,
}) => {
  await reopenWithoutSocket(page, ticket);
  const restoreResponses = await interceptRequests(
    page,
    `/tickets/${ticket.id}/messages`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
  );
  await sendMessage(page, 'I have refunded the charge.');
  await expect(page.getByText('We couldn’t confirm this was sent')).toBeVisible();
  await expect(getReplyInput(page)).toHaveValue('I have refunded the charge.');
  await waitForEmail(ticket.requester.email);

  // Reads keep failing, because a refetched thread would confirm the message without Retry.
  await interceptRequests(page, `/tickets/${ticket.id}/messages`, (route) =>
    route.request().method() === 'POST' ? route.continue() : route.abort(),
  );
  await restoreResponses();
  await page.getByTestId('composer').getByRole('button', { name: 'Retry' }).click();

  await expect(getReplyInput(page)).toHaveValue('');
  await expect(getBubbles(page, 'I have refunded the charge.')).toHaveCount(1);
  expect((await listMessages()).filter(({ deliveryStatus }) => deliveryStatus)).toHaveLength(1);
  expect(await listEmails(ticket.requester.email)).toHaveLength(1);
});

test('the reply of a colleague appears once after 10 minutes disconnected', async ({
  page,
  ticket,
  workspace,
}) => {
  await page.clock.install();
  await setOffline(page, true);
  await expect(page.getByRole('alert').filter({ hasText: 'Offline' })).toBeVisible();
  await postReply(workspace.admin, ticket, 'I will take it from here.');
  await page.clock.fastForward('10:00');
  await expect(getBubbles(page, 'I will take it from here.')).toHaveCount(0);

  await setOffline(page, false);

  await waitForSocket(page);
  await expect(getBubbles(page, 'I will take it from here.')).toHaveCount(1);
});

test('Send shows an unseen reply and keeps the draft', async ({ page, ticket, workspace }) => {
  await reopenWithoutSocket(page, ticket);
  await postReply(workspace.admin, ticket, 'Already refunded.');

  await sendMessage(page, 'I will refund it now.');

  await expect(page.getByText('Not sent yet: a new message arrived')).toBeVisible();
  await expect(getBubbles(page, 'Already refunded.')).toBeInViewport();
  await expect(getReplyInput(page)).toHaveValue('I will refund it now.');
  await page.getByRole('button', { name: 'Send reply' }).click();
  await expect(getBubbles(page, 'I will refund it now.')).toHaveCount(1);
});

test('an opened thread and its draft are there after an offline restart', async ({
  page,
  ticket,
}) => {
  await getReplyInput(page).fill('I will check with the bank.');
  await setOffline(page, true);

  await page.reload();
  await page.getByRole('button', { name: ticket.subject }).click();

  await expect(page.getByText('We are looking into the second charge.')).toBeVisible();
  await expect(getReplyInput(page)).toHaveValue('I will check with the bank.');
  await expect(page.getByRole('button', { name: 'Send reply' })).toBeDisabled();
});
