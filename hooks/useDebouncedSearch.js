import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

const SEARCH_DEBOUNCE_MS = 300;

/** `searchText` follows each keystroke; `searchQuery` is its trimmed, debounced value. Clearing applies at once. */
export function useDebouncedSearch() {
  const [searchText, setInputText] = useState('');
  const [searchQuery, setSearchQuery] = useState('');
  const scheduleSearch = useMemo(() => debounce(setSearchQuery, SEARCH_DEBOUNCE_MS), []);

  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);

  function setSearchText(text) {
    setInputText(text);
    scheduleSearch(text.trim());
    if (text === '') {
      scheduleSearch.flush();
    }
  }

  return { searchText, setSearchText, searchQuery };
}
