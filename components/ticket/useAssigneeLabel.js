import { useTranslation } from 'react-i18next';

import { useCurrentUserId } from '../../hooks/useCurrentUser';

/** Returns "You", the assignee's name or "Unassigned". */
export function useAssigneeLabel({ assigneeId, assigneeName }) {
  const { t } = useTranslation('ticket');
  const userId = useCurrentUserId();

  return assigneeId === userId ? t('you') : (assigneeName ?? t('inbox:fields.noAssignee'));
}
