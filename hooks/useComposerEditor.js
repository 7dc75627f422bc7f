import { useRef, useState } from 'react';

import { findMacroSearch, findMentionSearch } from '../utils/suggestions';

/**
 * Follows the cursor of a composer's input, and edits the text at it. `macroSearch` and
 * `mentionSearch` are the text after a "/" or "@" that is being typed, or undefined.
 */
export function useComposerEditor({ text, onChangeText }) {
  const inputRef = useRef(null);
  const [reportedCursor, setReportedCursor] = useState(Infinity);
  // The selection is controlled only right after an insertion; otherwise it would disturb IME composition.
  const [forcedSelection, setForcedSelection] = useState();
  const cursor = Math.min(reportedCursor, text.length);
  const textBeforeCursor = text.slice(0, cursor);
  const macroSearch = findMacroSearch(textBeforeCursor);
  const mentionSearch = findMentionSearch(textBeforeCursor);

  function replaceBeforeCursor(characterCount, replacement) {
    const leadingText = text.slice(0, cursor - characterCount) + replacement;
    const trailingText = text.slice(cursor);
    onChangeText(leadingText + trailingText);
    setReportedCursor(trailingText ? leadingText.length : Infinity);
    setForcedSelection({ start: leadingText.length, end: leadingText.length });
    inputRef.current?.focus();
  }

  function toggleMacroList() {
    if (macroSearch === '') {
      replaceBeforeCursor(1, '');
    } else {
      replaceBeforeCursor(0, /\S$/.test(textBeforeCursor) ? ' /' : '/');
    }
  }

  return {
    macroSearch,
    mentionSearch,
    toggleMacroList,
    insertMacro: ({ body }) => replaceBeforeCursor(macroSearch.length + 1, body),
    insertMention: ({ displayName }) =>
      replaceBeforeCursor(mentionSearch.length + 1, `@${displayName} `),
    inputProps: {
      ref: inputRef,
      value: text,
      selection: forcedSelection,
      onChangeText(changedText) {
        setForcedSelection(undefined);
        onChangeText(changedText);
      },
      onSelectionChange({ nativeEvent }) {
        setForcedSelection(undefined);
        setReportedCursor(nativeEvent.selection.end);
      },
    },
  };
}
