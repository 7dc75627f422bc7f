import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import { useNotificationPrefs } from '../../hooks/useNotificationPrefs';
import { useNow } from '../../hooks/useNow';
import { useUpcomingTimeText } from '../../hooks/useUpcomingTimeText';
import { isUpcoming } from '../../utils/quietHours';

export default function QuietNotice() {
  const { t } = useTranslation('notifications');
  const { data: prefs } = useNotificationPrefs();
  const { describeEnd } = useUpcomingTimeText();
  const now = useNow();

  if (!isUpcoming(prefs?.quietUntil, now)) {
    return null;
  }
  return (
    <Notice
      icon="moon"
      title={t('quietHours.quietUntil', { end: describeEnd(prefs.quietUntil) })}
      message={t('list.quietMessage')}
    />
  );
}
