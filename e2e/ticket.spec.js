import { randomUUID } from 'node:crypto';

import { SERVER_URL } from './support/environment';
import { expect } from './support/fixtures';
import { listEmails, waitForEmail } from './support/server';
import { attachFiles, IMAGE_FILE, sendMessage, test } from './support/ticketScreen';

const NOTE_TINT = 'rgb(255, 248, 219)';

test('acceptance check 4: an internal note is tinted and never emailed', async ({
  page,
  ticket,
}) => {
  await page.getByRole('tab', { name: 'Note' }).click();
  await sendMessage(page, 'The card looks stolen.');

  await expect(page.getByTestId('note').filter({ hasText: 'The card looks stolen.' })).toHaveCSS(
    'background-color',
    NOTE_TINT,
  );

  // The email of a later reply shows that the outbox has been processed.
  await page.getByRole('tab', { name: 'Public' }).click();
  await sendMessage(page, 'We are checking the payment.');
  await waitForEmail(ticket.requester.email, 'We are checking the payment.');
  const emails = await listEmails(ticket.requester.email);
  expect(emails).toHaveLength(1);
  expect(JSON.stringify(emails)).not.toContain('stolen');
});

test('acceptance check 5: the /thanks macro inserts its body and solves the ticket', async ({
  page,
  ticket,
  workspace,
  createApi,
}) => {
  const input = page.getByRole('textbox', { name: 'Public reply' });

  await input.pressSequentially('/thanks');
  await page.getByRole('button', { name: '/thanks' }).click();
  await expect(input).toHaveValue(/^Glad we could help!/);
  await page.getByRole('button', { name: 'Send reply' }).click();

  await expect(page.getByTestId('message-bubble')).toContainText('Glad we could help!');
  await expect(page.getByRole('button', { name: /^Solved/ })).toBeVisible();
  expect(await createApi(workspace.agent).get(`/tickets/${ticket.id}`)).toMatchObject({
    status: 'solved',
  });
});

test('the status chosen beside Send commits with the reply', async ({
  page,
  ticket,
  workspace,
  createApi,
}) => {
  await page.getByRole('button', { name: 'Next status' }).click();
  await page.getByRole('radio', { name: 'Solved' }).click();

  await sendMessage(page, 'The refund is on its way.');

  await expect(page.getByRole('button', { name: /^Solved/ })).toBeVisible();
  expect(await createApi(workspace.agent).get(`/tickets/${ticket.id}`)).toMatchObject({
    status: 'solved',
  });
});

test('acceptance check 6: one save of the Properties sheet moves the row to Mine', async ({
  page,
  workspace,
  openApp,
  createApi,
}) => {
  const api = createApi(workspace.admin);
  const customer = await api.post('/customers', {
    name: 'Maya Okafor',
    email: 'maya@customer.example',
  });
  await api.post('/tickets', {
    requesterId: customer.id,
    subject: 'Charged twice',
    body: 'Called about a charge.',
    idempotencyKey: randomUUID(),
  });
  const updateBodies = [];
  page.on(
    'request',
    (request) =>
      request.method() === 'PATCH' &&
      request.url().includes('/tickets/') &&
      updateBodies.push(request.postDataJSON()),
  );
  await openApp(workspace.agent);
  await page.getByRole('tab', { name: 'Unassigned' }).click();
  await page.getByTestId('ticket-row').click();

  await page.getByRole('button', { name: 'Properties' }).click();
  await page.getByRole('button', { name: 'Assignee' }).click();
  await page.getByRole('radio', { name: 'Sam Rivera (you)' }).click();
  await page.getByRole('radio', { name: 'Urgent' }).click();
  await page.getByRole('textbox', { name: 'Tags' }).pressSequentially('vip');
  await page.getByRole('button', { name: 'Save 3 changes' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('No tickets here')).toBeVisible();
  await page.getByRole('tab', { name: 'Mine' }).click();
  await expect(page.getByTestId('ticket-row')).toContainText(/Charged twice.*Urgent.*vip/);
  expect(updateBodies).toEqual([
    { assigneeId: workspace.agent.id, priority: 'urgent', tags: ['vip'] },
  ]);
});

test('a request from the contact page is taken and answered by email', async ({
  page,
  context,
  workspace,
  openApp,
}) => {
  const email = `jonas.${randomUUID()}@customer.example`;
  await openApp(workspace.agent);
  await page.getByRole('tab', { name: 'Unassigned' }).click();
  const customerPage = await context.newPage();
  await customerPage.goto(workspace.contactUrl);
  await customerPage.getByLabel('Your name').fill('Jonas Lindqvist');
  await customerPage.getByLabel('Email').fill(email);
  await customerPage.getByLabel('Subject').fill('Export stops halfway');
  await customerPage.getByLabel('Message').fill('The CSV ends at row 500.');
  await customerPage.getByRole('button', { name: 'Send request' }).click();

  await page.getByRole('button', { name: 'Export stops halfway' }).click();
  await expect(page.getByTestId('message-bubble')).toContainText(/row 500.*Unverified address/);
  await page.getByRole('button', { name: 'Take' }).click();
  await expect(page.getByText('Sam Rivera took this ticket')).toBeVisible();
  await sendMessage(page, 'The export is fixed.');

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Open.*You$/ })).toBeVisible();
  await waitForEmail(email, 'The export is fixed.');
  await customerPage.goto(`${SERVER_URL}/dev`);
  await expect(customerPage.locator('body')).toContainText(email);
});

test('a mention chosen in the picker is stored with the note', async ({
  page,
  workspace,
  listMessages,
}) => {
  await page.getByRole('tab', { name: 'Note' }).click();
  await page.getByRole('textbox', { name: 'Internal note' }).pressSequentially('@han');
  await page.getByRole('button', { name: 'Hana Sato' }).click();
  await page.keyboard.type('please check');
  await page.getByRole('button', { name: 'Send note' }).click();

  await expect(page.getByText('@Hana Sato', { exact: true })).toBeVisible();
  expect((await listMessages())[0]).toMatchObject({
    body: '@Hana Sato please check',
    mentions: [{ userId: workspace.secondAgent.id }],
  });
});

test('the thread loads the thumbnail of an image, and the viewer loads the file', async ({
  page,
  listMessages,
}) => {
  await attachFiles(page, 'Library', IMAGE_FILE);
  await page.getByRole('button', { name: 'Send reply' }).click();
  const tile = page.getByRole('button', { name: 'Open logo.png' });
  await expect(tile.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  const [{ id }] = (await listMessages())[0].attachments;

  await expect(tile.locator('img')).toHaveAttribute('src', new RegExp(`${id}/thumbnail`));
  await tile.click();
  await expect(page.getByRole('img', { name: 'logo.png' })).toHaveAttribute(
    'src',
    new RegExp(`${id}/content`),
  );
});

test('a sent image opens in the viewer and zooms on a double tap', async ({
  page,
  listMessages,
}) => {
  await attachFiles(page, 'Library', IMAGE_FILE);
  await page.getByRole('button', { name: 'Send reply' }).click();
  await page.getByRole('button', { name: 'Open logo.png' }).click();
  expect((await listMessages())[0].attachments).toMatchObject([{ mime: 'image/png' }]);
  const image = page.getByRole('img', { name: 'logo.png' });
  await expect(page.getByRole('progressbar')).toBeHidden();
  const { width: fittedWidth } = await image.boundingBox();

  await image.dblclick({ delay: 40 });

  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(2 * fittedWidth);
});

test('a long thread opens at its newest message and loads older ones on scroll', async ({
  page,
  ticket,
  workspace,
  createApi,
}) => {
  await page.getByRole('button', { name: 'Back' }).click();
  for (let number = 1; number <= 40; number += 1) {
    await createApi(workspace.admin).post(`/tickets/${ticket.id}/messages`, {
      body: `Update ${number}`,
      isInternal: true,
      idempotencyKey: randomUUID(),
    });
  }
  await page.getByTestId('ticket-row').click();
  await expect(page.getByText('Update 40')).toBeInViewport();

  await page.getByTestId('message-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(page.getByText(ticket.requester.email)).toBeInViewport({ timeout: 300 });
  }).toPass();

  await page.getByRole('button', { name: 'Go to the latest message' }).click();
  await expect(page.getByText('Update 40')).toBeInViewport();
});
