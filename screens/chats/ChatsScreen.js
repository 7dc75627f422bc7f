import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ReconnectingNotice from '../../components/ReconnectingNotice';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { useChats } from '../../hooks/useChats';
import AvailabilityButton from './AvailabilityButton';
import ChatList from './ChatList';
import VisitorList from './VisitorList';

export default function ChatsScreen() {
  const { t } = useTranslation('chats');
  const query = useChats({ refetchOnMount: 'always' });
  const [tab, setTab] = useState('chats');
  const { items: chats = [], availability, visitorCount } = query.data ?? {};
  const activeCount = chats.filter((chat) => chat.status === 'active').length;

  return (
    <Screen
      variant="large"
      title={t('title')}
      subtitle={availability && t('capacity', { activeCount, count: availability.capacityCap })}
      actions={availability && <AvailabilityButton isOnline={availability.online} />}
      headerContent={
        <SegmentedControl
          label={t('tabs.label')}
          value={tab}
          onChange={setTab}
          options={[
            { value: 'chats', label: t('tabs.chats'), count: chats.length },
            { value: 'visitors', label: t('tabs.visitors'), count: visitorCount },
          ]}
        />
      }
    >
      <ReconnectingNotice />
      {tab === 'chats' ? (
        <ChatList query={query} onShowVisitors={() => setTab('visitors')} />
      ) : (
        <VisitorList />
      )}
    </Screen>
  );
}
