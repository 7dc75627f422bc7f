import { useTranslation } from 'react-i18next';

import OfflineNotice from '../../components/OfflineNotice';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Text from '../../components/Text';
import { useServices } from '../../context/ServicesProvider';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useActiveMembership, useIsAdmin } from '../../hooks/useMemberships';
import { findLanguage } from '../../i18n/languages';
import ChatRoutingRow from '../chats/ChatRoutingRow';
import AppearanceRow from './AppearanceRow';
import NotificationSettingsRow from './notifications/NotificationSettingsRow';
import ProfileSummary from './ProfileSummary';
import SecurityRowGroup from './security/SecurityRowGroup';
import SignOutRowGroup from './security/SignOutRowGroup';

export default function SettingsScreen({ navigation }) {
  const { t, i18n } = useTranslation('settings');
  const { deviceInfo } = useServices();
  const membership = useActiveMembership();
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();

  return (
    <Screen variant="large" title={t('tabs.settings')} headerContent={<ProfileSummary />}>
      <ScrollBody>
        {isOffline && <OfflineNotice />}
        <RowGroup>
          <Row
            icon="business-outline"
            tone="blue"
            title={t('workspace.rowTitle')}
            value={membership?.workspaceName}
            onPress={() => navigation.navigate('WorkspacePicker')}
          />
          {isAdmin && <ChatRoutingRow />}
        </RowGroup>
        <RowGroup>
          <NotificationSettingsRow />
          <Row
            icon="language-outline"
            tone="violet"
            title={t('language.title')}
            value={findLanguage(i18n.language).nativeName}
            onPress={() => navigation.navigate('Language')}
          />
          <AppearanceRow />
        </RowGroup>
        <SecurityRowGroup />
        <RowGroup>
          <Row
            icon="eye-off-outline"
            title={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowGroup>
        <SignOutRowGroup />
        <Text variant="secondary" color="secondaryText" align="center">
          {t('version', { version: deviceInfo.getAppVersion() })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
