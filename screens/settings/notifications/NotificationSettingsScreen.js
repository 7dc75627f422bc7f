import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useNotificationPrefs } from '../../../hooks/useNotificationPrefs';
import NotificationSettingsForm from './NotificationSettingsForm';
import NotificationSettingsSkeleton from './NotificationSettingsSkeleton';
import { useTestPushAction } from './useTestPushAction';

export default function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const query = useNotificationPrefs();
  const isOffline = useIsOffline();
  const { sendTest, isSending } = useTestPushAction();

  return (
    <Screen
      title={t('title')}
      actions={
        <Button
          variant="header"
          label={t('test.send')}
          isLoading={isSending}
          isDisabled={isOffline}
          onPress={sendTest}
        />
      }
    >
      <QueryView query={query} skeleton={<NotificationSettingsSkeleton />}>
        {(prefs) => <NotificationSettingsForm savedPrefs={prefs} isDisabled={isOffline} />}
      </QueryView>
    </Screen>
  );
}
