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
