import { useQuery, useQueryClient } from '@tanstack/react-query';
import maxBy from 'lodash/maxBy';

import { getListItems } from '../utils/pages';

/**
 * A persisted query for the resource `id`, disabled without one. Until the response arrives, and offline, its data is
 * the resource's row in the newest cached list under `listsKey`.
 */
export function useDetailQuery({ id, detailsKey, listsKey, fetchDetail }) {
  const queryClient = useQueryClient();

  function findNewestRow() {
    const matches = queryClient
      .getQueryCache()
      .findAll({ queryKey: listsKey })
      .map(({ state }) => ({
        row: getListItems(state.data ?? []).find((item) => item.id === id),
        updatedAt: state.dataUpdatedAt,
      }))
      .filter(({ row }) => row);
    return maxBy(matches, 'updatedAt');
  }

  return useQuery({
    queryKey: [...detailsKey, id],
    queryFn: () => fetchDetail(id),
    enabled: Boolean(id),
    initialData: () => findNewestRow()?.row,
    initialDataUpdatedAt: () => findNewestRow()?.updatedAt,
    refetchOnMount: 'always',
    meta: { persist: true },
  });
}
