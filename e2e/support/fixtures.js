import { test as baseTest, expect } from '@playwright/test';
import memoize from 'lodash/memoize';

import accounts from '../../dev/accounts.json';
import { loadApp } from './app';
import { collectProblems } from './problems';
import { createApi, createSession, createWorkspace } from './server';

export { expect };

const getAccountSession = memoize((accountName) => createSession(accounts[accountName]));

// The workspace of `agent` is the main one. Accounts that belong to it start there.
async function signInAccount(accountName) {
  const [user, { workspaceId }] = await Promise.all([
    getAccountSession(accountName),
    getAccountSession('agent'),
  ]);
  return user.workspaceIds.includes(workspaceId) ? { ...user, workspaceId } : user;
}

export const test = baseTest.extend({
  /** Fails the test unless it is empty at the end. */
  async problems({}, provide) {
    const problems = [];
    await provide(problems);
    expect(problems).toEqual([]);
  },

  async context({ context, problems }, provide) {
    await collectProblems(context, problems);
    await provide(context);
  },

  workspace: async ({}, provide) => provide(await createWorkspace()),
  createApi: ({}, provide) => provide(createApi),
  signInAccount: ({}, provide) => provide(signInAccount),

  openApp: ({ page, locale, timezoneId }, provide) =>
    provide((user, options) => loadApp(page, user, { locale, timezoneId, ...options })),

  async openSecondDevice({ browser, locale, problems, timezoneId }, provide) {
    const context = await browser.newContext();
    await collectProblems(context, problems);
    await provide(async (user, options) =>
      loadApp(await context.newPage(), user, { locale, timezoneId, ...options }),
    );
    await context.close();
  },
});
