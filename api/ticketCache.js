import { getListItems, mapListItems } from '../utils/pages';
import { matchesFilter } from '../utils/tickets';
import { applyOverResponses } from './inFlightQueries';

/** Reads and writes one ticket in every query that holds it. `keys` is the result of useTicketKeys. */
export function createTicketCache({ queryClient, keys, userId }) {
  function findQueries(queryKey) {
    return queryClient
      .getQueryCache()
      .findAll({ queryKey, predicate: (query) => query.state.data !== undefined });
  }

  // A partial update keeps the query's fetch time and staleness, which setQueryData would reset.
  function patchQuery({ queryKey, state }, updateData) {
    queryClient.setQueryData(queryKey, updateData, { updatedAt: state.dataUpdatedAt });
    if (state.isInvalidated) {
      queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    }
  }

  function patchTicket(ticketId, updateTicket) {
    findQueries([...keys.details, ticketId]).forEach((query) => patchQuery(query, updateTicket));
    findQueries(keys.lists)
      .filter(({ state }) => getListItems(state.data).some((row) => row.id === ticketId))
      .forEach((query) => {
        const { filter } = query.queryKey.at(-1);
        const updateRow = (row) =>
          row.id === ticketId
            ? [updateTicket(row)].filter((ticket) => matchesFilter(ticket, filter, userId))
            : row;
        patchQuery(query, (data) => mapListItems(data, updateRow));
      });
  }

  return {
    /** Updates the rows of `ticket` in place, and marks the order of all lists as stale. */
    applyTicket(ticket) {
      applyOverResponses(queryClient, { queryKey: keys.all }, () => {
        // An event and a response can arrive in either order.
        patchTicket(ticket.id, (cached) => (ticket.version < cached.version ? cached : ticket));
        queryClient.invalidateQueries({ queryKey: keys.lists, refetchType: 'none' });
      });
    },

    markTicketRead(ticketId) {
      applyOverResponses(queryClient, { queryKey: keys.all }, () =>
        patchTicket(ticketId, (ticket) => ({ ...ticket, isUnread: false })),
      );
    },

    setCounts(counts) {
      queryClient.setQueryData(keys.counts, counts);
    },

    /** Refetches the mounted lists, except those with `meta.isOrderFrozen`. */
    refetchLists() {
      // A refetch replaces a running refetch, but it only joins a first load.
      const firstLoadFilters = { queryKey: keys.lists, predicate: ({ state }) => !state.data };
      applyOverResponses(queryClient, firstLoadFilters, () =>
        queryClient.refetchQueries({
          queryKey: keys.lists,
          type: 'active',
          predicate: (query) => !query.meta?.isOrderFrozen,
        }),
      );
    },
  };
}
