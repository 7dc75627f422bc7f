import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { endSession, useSessionStore } from '../store/sessionStore';
import { selectWorkspace } from '../store/workspaceStore';
import { SESSION, USER, WORKSPACE_ID } from '../test/account';
import { cacheStorage } from './cacheStorage';
import { queryClient } from './queryClient';
import { createUserKey, createWorkspaceKey } from './queryKeys';
import { persistQueries, restoreQueries } from './queryPersistence';

const TICKETS_KEY = [...createWorkspaceKey(USER.id, WORKSPACE_ID), 'tickets'];
const PROFILE_KEY = [...createUserKey(USER.id), 'profile'];

let stopPersisting;

function loadQuery(queryKey, data, meta = { persist: true }) {
  return queryClient.prefetchQuery({ queryKey, queryFn: () => data, meta });
}

async function restartApp() {
  queryClient.clear();
  await restoreQueries();
}

beforeEach(() => {
  useSessionStore.setState(SESSION);
  selectWorkspace(WORKSPACE_ID);
  stopPersisting = persistQueries();
});

afterEach(() => stopPersisting());

test('restores a persisted query as stale, with its original time', async () => {
  await loadQuery(TICKETS_KEY, ['ticket-1']);
  const { dataUpdatedAt } = queryClient.getQueryState(TICKETS_KEY);

  await restartApp();

  expect(queryClient.getQueryState(TICKETS_KEY)).toMatchObject({
    data: ['ticket-1'],
    dataUpdatedAt,
    isInvalidated: true,
  });
});

test('does not store a query that has not opted in', async () => {
  await loadQuery(TICKETS_KEY, ['ticket-1'], {});

  expect(await cacheStorage.entries()).toEqual([]);
});

test('stores only the first page of a paged query', async () => {
  await loadQuery(TICKETS_KEY, { pages: ['first', 'second'], pageParams: [null, 'cursor'] });

  await restartApp();

  expect(queryClient.getQueryData(TICKETS_KEY)).toEqual({ pages: ['first'], pageParams: [null] });
});

test('restores the other queries when one entry is unreadable', async () => {
  await loadQuery(TICKETS_KEY, ['ticket-1']);
  await loadQuery(PROFILE_KEY, USER);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

  await restartApp();

  expect(queryClient.getQueriesData({})).toEqual([[PROFILE_KEY, USER]]);
});

test('keeps a response in memory when the storage is full', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await loadQuery(TICKETS_KEY, ['ticket-1']);

  expect(queryClient.getQueryState(TICKETS_KEY)).toMatchObject({
    status: 'success',
    data: ['ticket-1'],
  });
});

test('a workspace switch removes only the queries of the previous workspace', async () => {
  await loadQuery(TICKETS_KEY, ['ticket-1']);
  await loadQuery(PROFILE_KEY, USER);

  selectWorkspace('workspace-2');

  expect(queryClient.getQueriesData({})).toEqual([[PROFILE_KEY, USER]]);
  await waitFor(async () => expect(await cacheStorage.entries()).toHaveLength(1));
});

test('the end of the session removes every query', async () => {
  await loadQuery(TICKETS_KEY, ['ticket-1']);
  await loadQuery(PROFILE_KEY, USER);

  endSession('session_revoked');

  expect(queryClient.getQueriesData({})).toEqual([]);
  await waitFor(async () => expect(await cacheStorage.entries()).toEqual([]));
});
