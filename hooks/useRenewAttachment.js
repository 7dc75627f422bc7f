import { useMutation } from '@tanstack/react-query';

import { getAttachment } from '../api/attachments';

/** A mutation whose data is the attachment with a new signed URL. */
export function useRenewAttachment({ id }) {
  return useMutation({ mutationFn: () => getAttachment(id) });
}
