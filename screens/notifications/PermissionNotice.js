import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import { useServices } from '../../context/ServicesProvider';
import { usePushPermission } from '../../hooks/usePushPermission';

/** Offers the permission prompt, or after a refusal the system settings. */
export default function PermissionNotice() {
  const { t } = useTranslation('notifications');
  const { links } = useServices();
  const { permission, requestPermission } = usePushPermission();

  if (permission === 'denied') {
    return (
      <Notice
        variant="warning"
        icon="notifications-off"
        title={t('permission.deniedTitle')}
        message={t('permission.deniedMessage')}
        action={{ label: t('common:actions.openSettings'), onPress: links.openSystemSettings }}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Notice
        icon="notifications"
        title={t('permission.invitationTitle')}
        message={t('permission.invitationMessage')}
        action={{ label: t('permission.allow'), onPress: requestPermission }}
      />
    );
  }
  return null;
}
