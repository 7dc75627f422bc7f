import noop from 'lodash/noop';

// A response that is in flight can predate an event, and would overwrite it.

/** Like `invalidateQueries`, but also repeats a first load that is in flight. */
export async function restartQueries(queryClient, filters) {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** Calls `applyUpdate` now, and again after each response in flight for a query that matches `filters`. */
export function applyOverResponses(queryClient, filters, applyUpdate) {
  queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .forEach((query) => query.promise.then(() => applyUpdate(), noop));
  applyUpdate();
}
