import uniq from 'lodash/uniq';

// The Latin, Arabic, fullwidth and ideographic commas.
export const TAG_SEPARATOR_PATTERN = /[,،，、\n]/;

/** Returns the distinct tags in `text`: lower case, single-spaced and without a leading "#". */
export function parseTags(text) {
  const tags = text.split(TAG_SEPARATOR_PATTERN).map((part) =>
    part
      .replace(/^[\s#]+/, '')
      .trim()
      .replace(/\s+/g, ' ')
      .toLowerCase(),
  );
  return uniq(tags.filter(Boolean));
}
