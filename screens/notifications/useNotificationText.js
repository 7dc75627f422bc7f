import { useTranslation } from 'react-i18next';

import { useJoinDetails } from '../../hooks/useJoinDetails';

export function useNotificationText({ kind, actorName, ticketId, ticketNumber, subject }) {
  const { t } = useTranslation('notifications');
  const joinDetails = useJoinDetails();
  const name = actorName || t('list.anonymousName');

  return {
    title: t(`list.kindTitle.${kind}`, { name }),
    summary: ticketId
      ? joinDetails([`#${ticketNumber}`, subject])
      : t(`list.kindSummary.${kind}`, { name }),
  };
}
