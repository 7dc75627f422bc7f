import uniqBy from 'lodash/uniqBy';

/** Returns the rows of an array, a `{items}` response or an infinite query's `{pages}`. */
export function getListItems(data) {
  if (data.pages) {
    // A row whose sort key changes between two page requests can be on both pages.
    return uniqBy(
      data.pages.flatMap((page) => page.items),
      'id',
    );
  }
  return data.items ?? data;
}

/** Replaces each row of an infinite query's `data` with `mapItem(row)`: a row, or an array of any number of rows. */
export function mapListItems(data, mapItem) {
  return {
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: page.items.flatMap(mapItem) })),
  };
}

/** Fetches the next page of an infinite `query`, unless that page is absent, loading or failed. */
export async function loadNextPage(query) {
  if (!query.hasNextPage || query.isFetchingNextPage || query.isFetchNextPageError) {
    return;
  }
  if (query.isRefetching) {
    // fetchNextPage would cancel the running refetch and keep its stale rows.
    await query.refetch({ cancelRefetch: false });
  }
  await query.fetchNextPage({ cancelRefetch: false });
}
