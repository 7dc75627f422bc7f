const COMBINING_MARK_PATTERN = /\p{M}/gu;

function normalizeSearchText(text) {
  return text.normalize('NFKD').replace(COMBINING_MARK_PATTERN, '').toLowerCase();
}

/** Reports whether `text` contains every word of `searchText`, in any order, ignoring case and accents. */
export function matchesSearch(text, searchText) {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
