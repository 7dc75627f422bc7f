import { useTranslation } from 'react-i18next';

import { getDraft, updateDraft } from '../store/draftStore';
import { hasMessageContent, subtractMessage } from '../utils/drafts';
import { showInfoToast } from '../utils/toast';
import { useDraftKeyFactory } from './useDraftKey';

/**
 * Returns a function that removes a stored message from the draft that sent it. The message can
 * arrive as the response or, if that is lost, in an event or a page of the thread.
 */
export function useSettleDraft() {
  const { t } = useTranslation('ticket');
  const getDraftKey = useDraftKeyFactory();

  return (message) => {
    const draftKey = getDraftKey(message.ticketId);
    const draft = getDraft(draftKey);
    if (!draft.idempotencyKey || draft.idempotencyKey !== message.idempotencyKey) {
      return;
    }
    const remainder = subtractMessage(draft, message);
    updateDraft(draftKey, { ...remainder, idempotencyKey: undefined });
    if (hasMessageContent(remainder)) {
      showInfoToast(t('composer.editsKept'));
    }
  };
}
