import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openScreen } from './app';
import { ROOT_DIRECTORY } from './environment';
import { test as baseTest } from './fixtures';
import { createApi, createAssignedTicket } from './server';

export const PDF_FILE = {
  name: 'Größe.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7\n'.padEnd(84_000)),
};

export const IMAGE_FILE = {
  name: 'logo.png',
  mimeType: 'image/png',
  buffer: readFileSync(path.join(ROOT_DIRECTORY, 'assets/icon.png')),
};

export async function attachFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await (await fileChooser).setFiles(files);
}

/** Sends `body` in the composer's current mode. */
export async function sendMessage(page, body) {
  const composer = page.getByTestId('composer');
  await composer.getByRole('textbox').fill(body);
  await composer.getByRole('button', { name: 'Send' }).click();
}

export async function openTicket(page, ticketId) {
  await openScreen(page, 'Ticket', { ticketId });
  await page.getByTestId('message-list').waitFor();
}

export const test = baseTest.extend({
  /** A ticket of the workspace's agent, who has it open in `page`. */
  async ticket({ page, workspace, openApp }, provide) {
    const ticket = await createAssignedTicket(workspace.agent);
    await openApp(workspace.agent);
    await openTicket(page, ticket.id);
    await provide(ticket);
  },

  /** Resolves with the messages of `ticket` on the server, newest first, without property changes. */
  listMessages: ({ workspace, ticket }, provide) =>
    provide(async () => {
      const { items } = await createApi(workspace.agent).get(`/tickets/${ticket.id}/messages`);
      return items.filter(({ kind }) => kind === 'message');
    }),
});
