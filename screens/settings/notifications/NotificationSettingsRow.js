import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Row from '../../../components/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNotificationPrefs } from '../../../hooks/useNotificationPrefs';
import { usePushPermission } from '../../../hooks/usePushPermission';

export default function NotificationSettingsRow() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { formatShortClockTime } = useFormatters();
  const { data: prefs } = useNotificationPrefs();
  const { permission } = usePushPermission();

  function getSummary() {
    if (permission === 'denied' || permission === 'undetermined') {
      return t('summary.off');
    }
    if (prefs?.pausedUntil) {
      return t('summary.paused');
    }
    if (prefs?.quietStart) {
      return t('summary.quiet', {
        start: formatShortClockTime(prefs.quietStart),
        end: formatShortClockTime(prefs.quietEnd),
      });
    }
    return prefs && t('summary.on');
  }

  return (
    <Row
      icon="notifications-outline"
      tone="violet"
      title={t('title')}
      value={getSummary()}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
