import { matchesSearch } from './search';

// CJK keyboards type the full-width forms of "/" and "@".
const MACRO_PATTERN = /(?:^|\s)[/／]([\w-]{0,30})$/;
// An "@" that follows a character of an email address starts no mention.
const MENTION_PATTERN = /(?:^|[^\w.%+-])[@＠](?!\s)([^@＠\n]{0,100})$/;
const TRIGGER_PATTERN = /^[/／@＠]$/;

/** Reports whether `text` is only the character that opens a suggestion list. */
export function isTriggerCharacter(text) {
  return TRIGGER_PATTERN.test(text);
}

/** Returns the partial shortcut after a "/" that starts the last word, or undefined. */
export function findMacroSearch(textBeforeCursor) {
  return textBeforeCursor.match(MACRO_PATTERN)?.[1];
}

/** Returns the partial name after the last "@", or undefined. */
export function findMentionSearch(textBeforeCursor) {
  return textBeforeCursor.match(MENTION_PATTERN)?.[1];
}

export function filterMacros(macros, searchText) {
  return macros.filter(({ shortcut }) => shortcut.startsWith(searchText.toLowerCase()));
}

/** Text that is longer than a name has moved past the mention, and no longer matches. */
export function filterMembers(members, searchText) {
  return members.filter(
    ({ displayName }) =>
      searchText.length <= displayName.length && matchesSearch(displayName, searchText),
  );
}
