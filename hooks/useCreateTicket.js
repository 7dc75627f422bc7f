import { createTicket } from '../api/tickets';
import { getDraft, removeDraft } from '../store/draftStore';
import { useAttachmentRequest } from './useAttachmentRequest';
import { useDraftKey } from './useDraftKey';
import { useIdempotentRequest } from './useIdempotentRequest';
import { useTicketMutation } from './useTicketMutation';

/** A follow-up takes the files of the closed ticket's draft, and its creation removes that draft. */
export function useCreateTicket(followUpOfTicketId) {
  const draftKey = useDraftKey(followUpOfTicketId);
  const sendWithFiles = useAttachmentRequest(draftKey);
  const postTicket = useIdempotentRequest(createTicket);

  async function postFollowUp(fields) {
    const ticket = await sendWithFiles(getDraft(draftKey).files, (attachmentIds) =>
      postTicket({ ...fields, attachmentIds, followUpOfTicketId }),
    );
    removeDraft(draftKey);
    return ticket;
  }

  return useTicketMutation(followUpOfTicketId ? postFollowUp : postTicket);
}
