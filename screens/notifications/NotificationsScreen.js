import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { useActiveMembership } from '../../hooks/useMemberships';
import { useNotifications } from '../../hooks/useNotifications';
import NotificationRow from './NotificationRow';
import PermissionNotice from './PermissionNotice';
import QuietNotice from './QuietNotice';
import UnreadSummary from './UnreadSummary';

export default function NotificationsScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const membership = useActiveMembership();
  const { query, reloadFromTop } = useNotifications();

  return (
    <Screen
      title={t('title')}
      subtitle={membership?.workspaceName}
      actions={
        <IconButton
          variant="header"
          icon="options-outline"
          label={t('list.openSettings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <QueryList
        query={query}
        onRefresh={reloadFromTop}
        header={
          <>
            <PermissionNotice />
            <QuietNotice />
            {query.data && <UnreadSummary />}
          </>
        }
        renderItem={renderRow}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function renderRow({ item }) {
  return <NotificationRow notification={item} />;
}
