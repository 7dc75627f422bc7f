import { getListItems, mapListItems } from '../utils/pages';
import { restartQueries } from './inFlightQueries';

function hasMessage(data, message) {
  return getListItems(data).some(({ id }) => id === message.id);
}

function prependMessage(data, message) {
  const [firstPage, ...olderPages] = data.pages;
  return {
    ...data,
    pages: [{ ...firstPage, items: [message, ...firstPage.items] }, ...olderPages],
  };
}

function replaceMessage(data, message) {
  return mapListItems(data, (cached) => (cached.id === message.id ? message : cached));
}

/** Writes messages into the cached threads of one workspace. */
export function createThreadCache(queryClient, workspaceKey) {
  const getQueryKey = (ticketId) => [...workspaceKey, 'messages', ticketId];
  const refetchThread = (ticketId) =>
    restartQueries(queryClient, { queryKey: getQueryKey(ticketId) });

  function updateThread(ticketId, updateData) {
    const queryKey = getQueryKey(ticketId);
    queryClient.setQueryData(queryKey, (data) => data && updateData(data));
    // A response that is under way may predate this update, and would overwrite it.
    if (queryClient.isFetching({ queryKey })) {
      refetchThread(ticketId);
    }
  }

  return {
    getQueryKey,
    refetchThread,

    getMessages(ticketId) {
      return getListItems(queryClient.getQueryData(getQueryKey(ticketId)) ?? []);
    },

    /** For a response, which can be older than an event about the same message. */
    insertMessage(message) {
      updateThread(message.ticketId, (data) =>
        hasMessage(data, message) ? data : prependMessage(data, message),
      );
    },

    upsertMessage(message) {
      updateThread(message.ticketId, (data) =>
        hasMessage(data, message) ? replaceMessage(data, message) : prependMessage(data, message),
      );
    },

    /** A refetch takes one request for each cached page. */
    dropOlderPages(ticketId) {
      const queryKey = getQueryKey(ticketId);
      const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
      if (data?.pages.length > 1) {
        queryClient.setQueryData(
          queryKey,
          { pages: [data.pages[0]], pageParams: [null] },
          { updatedAt: dataUpdatedAt },
        );
      }
    },
  };
}
