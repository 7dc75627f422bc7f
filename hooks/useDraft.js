import { useEffect } from 'react';

import {
  getDraft,
  removeDraft,
  selectDraft,
  updateDraft,
  useDraftStore,
} from '../store/draftStore';
import { hasDraftContent } from '../utils/drafts';
import { useDraftKey } from './useDraftKey';

/** The caller re-renders on each keystroke, so it must not be an ancestor of the message list. */
export function useDraft(ticketId) {
  const draftKey = useDraftKey(ticketId);
  const draft = useDraftStore((state) => selectDraft(state, draftKey));

  useEffect(
    () =>
      function removeEmptyDraft() {
        if (!hasDraftContent(getDraft(draftKey))) {
          removeDraft(draftKey);
        }
      },
    [draftKey],
  );

  return {
    draft,
    changeDraft: (changes) => updateDraft(draftKey, changes),
    discardDraft: () => removeDraft(draftKey),
  };
}
