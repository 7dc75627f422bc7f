import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import noop from 'lodash/noop';
import throttle from 'lodash/throttle';

import appConfig from '../app.json';
import { addSessionEndListener, useSessionStore } from '../store/sessionStore';
import { useWorkspaceStore } from '../store/workspaceStore';
import { CACHE_KEY_PREFIX, cacheStorage } from './cacheStorage';
import { queryClient } from './queryClient';
import { createWorkspaceKey } from './queryKeys';

// The cache only repeats what the server has, so each storage failure in this file is ignored.

const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const WRITE_INTERVAL_MS = 1000;

// Refetching a paged query takes one request per page, so only the first page is kept.
function serializeQuery({ state: { data, dataUpdatedAt }, ...query }) {
  const storedData = data?.pages
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
  return JSON.stringify({ ...query, state: { data: storedData, dataUpdatedAt } });
}

const persister = experimental_createQueryPersister({
  storage: cacheStorage,
  prefix: CACHE_KEY_PREFIX,
  buster: appConfig.expo.version,
  maxAge: MAX_AGE_MS,
  serialize: serializeQuery,
});

export async function restoreQueries() {
  await persister.restoreQueries(queryClient).catch(noop);
  await queryClient.invalidateQueries();
}

function writeChangedQueries() {
  const queryCache = queryClient.getQueryCache();
  const changedQueries = new Set();
  const scheduleWrite = throttle(() => {
    changedQueries.forEach((query) => persister.persistQuery(query).catch(noop));
    changedQueries.clear();
  }, WRITE_INTERVAL_MS);

  const unsubscribe = queryCache.subscribe(({ type, query, action }) => {
    if (type === 'removed') {
      changedQueries.delete(query);
    } else if (action?.type === 'success' && query.meta?.persist) {
      changedQueries.add(query);
      scheduleWrite();
      // Only setQueryData calls come in bursts. A response is written at once.
      if (!action.manual) {
        scheduleWrite.flush();
      }
    }
  });
  return () => {
    unsubscribe();
    scheduleWrite.cancel();
  };
}

function removePreviousWorkspaceQueries({ workspaceId }, { workspaceId: previousWorkspaceId }) {
  const { userId } = useSessionStore.getState();
  if (userId && previousWorkspaceId && previousWorkspaceId !== workspaceId) {
    const queryKey = createWorkspaceKey(userId, previousWorkspaceId);
    queryClient.removeQueries({ queryKey });
    persister.removeQueries({ queryKey }).catch(noop);
  }
}

export function removeAllQueries() {
  queryClient.removeQueries();
  cacheStorage.clear().catch(noop);
}

/**
 * Stores each query that has `meta: {persist: true}`, and removes cached data when its workspace
 * or session ends. Returns the function that stops both.
 */
export function persistQueries() {
  const cleanups = [
    writeChangedQueries(),
    useWorkspaceStore.subscribe(removePreviousWorkspaceQueries),
    addSessionEndListener(removeAllQueries),
  ];
  return () => cleanups.forEach((cleanup) => cleanup());
}
