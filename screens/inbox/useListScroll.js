import { useState } from 'react';

const TOP_THRESHOLD = 24;

// Keeps the visible rows still when a row above them is removed or changes its height.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: TOP_THRESHOLD };

/** Tracks whether the list that receives `scrollProps` has left its top. A new `listKey` starts at the top. */
export function useListScroll(listKey) {
  const [scrolledListKey, setScrolledListKey] = useState(null);

  if (scrolledListKey !== null && scrolledListKey !== listKey) {
    setScrolledListKey(null);
  }

  return {
    isScrolled: scrolledListKey === listKey,
    scrollProps: {
      maintainVisibleContentPosition: SCROLL_ANCHOR,
      onScroll: ({ nativeEvent }) =>
        setScrolledListKey(nativeEvent.contentOffset.y > TOP_THRESHOLD ? listKey : null),
    },
  };
}
