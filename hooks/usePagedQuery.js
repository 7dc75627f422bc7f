import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';

/**
 * An infinite query over `{items, nextCursor}` pages. `reloadFromTop` drops every page but the first and refetches it.
 *
 * @param {{queryKey: unknown[], fetchPage: (cursor?: string) => Promise<object>}} options
 */
export function usePagedQuery({ queryKey, fetchPage, ...queryOptions }) {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...queryOptions,
  });

  function reloadFromTop() {
    if (query.data?.pages.length > 1) {
      queryClient.setQueryData(
        queryKey,
        ({ pages }) => ({ pages: pages.slice(0, 1), pageParams: [null] }),
        { updatedAt: query.dataUpdatedAt },
      );
    }
    return query.refetch();
  }

  return { query, reloadFromTop };
}
