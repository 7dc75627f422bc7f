import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import QueryList from '../../components/QueryList';
import SectionLabel from '../../components/SectionLabel';
import { useUpdateAvailability } from '../../hooks/useChatMutations';
import { useFormatters } from '../../hooks/useFormatters';
import { isWaiting } from '../../utils/chats';
import ChatCard from './ChatCard';
import { createChatListRows } from './chatListRows';
import WaitingChatCard from './WaitingChatCard';

export default function ChatList({ query, onShowVisitors }) {
  const { t } = useTranslation('chats');
  const [isQueueExpanded, setIsQueueExpanded] = useState(false);
  const getRows = useCallback(
    ({ items }) => createChatListRows(items, isQueueExpanded),
    [isQueueExpanded],
  );
  const { items: chats, availability, closure } = query.data ?? {};

  function renderRow({ item: row }) {
    switch (row.type) {
      case 'label':
        return <SectionLabel>{t(`sections.${row.section}`)}</SectionLabel>;
      case 'waiting':
        return <WaitingChatCard chat={row.chat} isNext={row.chat === chats.find(isWaiting)} />;
      case 'expander':
        return (
          <Button
            variant="link"
            label={t('list.showAllWaiting', { waitingCount: row.waitingCount })}
            onPress={() => setIsQueueExpanded(true)}
          />
        );
      default:
        return <ChatCard chat={row.chat} />;
    }
  }

  return (
    <QueryList
      query={query}
      getItems={getRows}
      renderItem={renderRow}
      header={closure && <ClosureNotice opensAt={closure.opensAt} />}
      emptyState={<NoChatsState isOnline={availability?.online} onShowVisitors={onShowVisitors} />}
    />
  );
}

function ClosureNotice({ opensAt }) {
  const { t } = useTranslation('chats');
  const { formatDateTime } = useFormatters();

  return (
    <Notice
      icon="moon"
      title={t('closure.title')}
      message={
        opensAt
          ? t('closure.opensAt', { time: formatDateTime(opensAt) })
          : t('closure.alwaysClosed')
      }
    />
  );
}

function NoChatsState({ isOnline, onShowVisitors }) {
  const { t } = useTranslation('chats');
  const { mutate: setOnline } = useUpdateAvailability();

  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('list.emptyTitle')}
      message={isOnline ? t('list.emptyOnline') : t('list.emptyAway')}
      action={
        isOnline
          ? { label: t('list.seeVisitors'), onPress: onShowVisitors }
          : { label: t('list.goOnline'), onPress: () => setOnline(true) }
      }
    />
  );
}
