import { expect } from '@playwright/test';

import { openScreen, setOffline } from '../support/app';
import { addCustomer, addTicket, getTicketRows, scrollToEnd, swipeRow } from '../support/inbox';
import { failRequests, holdRequests } from '../support/network';

async function searchTickets(page, searchText) {
  const response = page.waitForResponse(/\/tickets\?.*q=/);
  await page.getByRole('searchbox').fill(searchText);
  await response;
}

function selectFilter({ page, t }, filter) {
  return page.getByRole('tab', { name: t(`inbox:filter.${filter}`) }).click();
}

async function openPrefilledForm({ page, api }) {
  const { items } = await api.get('/customers');
  await openScreen(page, 'NewTicket', { customerId: items[0].id });
}

export default [
  { name: 'mine' },
  { name: 'unassigned', show: (context) => selectFilter(context, 'unassigned') },
  { name: 'all', show: (context) => selectFilter(context, 'all') },
  { name: 'loading', isLoading: true, prepare: ({ page }) => holdRequests(page, '/tickets') },
  { name: 'empty', isIsolated: true, show: (context) => selectFilter(context, 'unassigned') },
  { name: 'error', prepare: ({ page }) => failRequests(page, '/tickets') },
  { name: 'forbidden', prepare: ({ page }) => failRequests(page, '/tickets', 403, 'forbidden') },
  {
    name: 'search',
    async show(context) {
      await selectFilter(context, 'all');
      await searchTickets(context.page, 'refund');
    },
  },
  { name: 'no-results', show: ({ page }) => searchTickets(page, 'zeppelin') },
  {
    name: 'offline',
    async show({ page }) {
      await getTicketRows(page).first().waitFor();
      await setOffline(page, true);
    },
  },
  {
    name: 'next-page',
    isLoading: true,
    async show({ page }) {
      await getTicketRows(page).first().waitFor();
      await holdRequests(page, '/tickets');
      await expect(async () => {
        await scrollToEnd(page.getByTestId('inbox-list'));
        await expect(page.getByRole('progressbar')).toBeInViewport({ ratio: 0.5, timeout: 500 });
      }).toPass();
    },
  },
  {
    name: 'swipe-actions',
    async show(context) {
      await selectFilter(context, 'unassigned');
      await swipeRow(getTicketRows(context.page).first());
    },
  },
  {
    name: 'long-content',
    isIsolated: true,
    async prepare({ api, user }) {
      const requester = await addCustomer(api, {
        name: 'Maximiliane Freifrau von Hohenstein-Oberwaldersdorf',
      });
      await addTicket(api, requester, {
        subject: 'The quarterly export stops at the same row again. '.repeat(4),
        priority: 'urgent',
        assigneeId: user.id,
        tags: Array.from({ length: 12 }, (_, index) => `enterprise-renewal-escalation-${index}`),
      });
    },
  },
  { name: 'new-ticket', show: openPrefilledForm },
  {
    name: 'new-ticket-invalid',
    async show({ page, t }) {
      await openScreen(page, 'NewTicket');
      await page.getByRole('button', { name: t('inbox:newTicket.submit') }).click();
    },
  },
  {
    name: 'new-ticket-requester',
    async show({ page, t }) {
      await openScreen(page, 'NewTicket');
      await page.getByRole('button', { name: t('customers:choose') }).click();
    },
  },
  {
    name: 'new-ticket-assignee',
    async show({ page, t }) {
      await openScreen(page, 'NewTicket');
      await page.getByRole('button', { name: t('inbox:fields.assignee') }).click();
    },
  },
  {
    name: 'new-ticket-submitting',
    isLoading: true,
    async show({ page, api, t }) {
      await openPrefilledForm({ page, api });
      await holdRequests(page, '/tickets');
      await page.getByRole('textbox', { name: t('inbox:newTicket.subject') }).fill('Invoice copy');
      await page.getByRole('textbox', { name: t('inbox:newTicket.body') }).fill('Asked by phone.');
      await page.getByRole('textbox', { name: t('inbox:fields.tags') }).pressSequentially('vip,re');
      await page.getByRole('button', { name: t('inbox:newTicket.submit') }).click();
    },
  },
  {
    name: 'new-ticket-discard',
    async show({ page, api, t }) {
      await openPrefilledForm({ page, api });
      await page.getByRole('textbox', { name: t('inbox:newTicket.subject') }).fill('Invoice copy');
      await page.getByRole('button', { name: t('common:actions.back'), exact: true }).click();
    },
  },
];
