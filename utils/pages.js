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
