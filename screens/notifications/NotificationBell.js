import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import { useInboxBadgeCount } from '../../hooks/useUnreadCounts';

export default function NotificationBell() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const count = useInboxBadgeCount();

  return (
    <IconButton
      variant="header"
      icon="notifications-outline"
      label={
        count > 0
          ? t('common:labelledValue', {
              label: t('title'),
              value: t('list.unreadCount', { count }),
            })
          : t('title')
      }
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
