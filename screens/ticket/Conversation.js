import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import QueryView from '../../components/QueryView';
import ReconnectingNotice from '../../components/ReconnectingNotice';
import MessageList from '../../components/thread/MessageList';
import ThreadSkeleton from '../../components/thread/ThreadSkeleton';
import { useMarkTicketRead } from '../../hooks/useMarkTicketRead';
import { useSeenMessage } from '../../hooks/useSeenMessage';
import ClosedFooter from './ClosedFooter';
import Composer from './composer/Composer';
import ThreadEntry from './thread/ThreadEntry';
import TicketSummary from './thread/TicketSummary';

const renderMessage = (message) => <ThreadEntry message={message} />;

export default function Conversation({ ticket, query, messages, onCustomerPress }) {
  const listRef = useRef(null);
  const [isAtLatest, setIsAtLatest] = useState(true);
  const { seenMessageId, isLatestSeen, markMessageSeen } = useSeenMessage({
    latestMessageId: messages[0]?.id,
    isAtLatest,
  });
  useMarkTicketRead(ticket, isLatestSeen && !query.isFetching);

  const scrollToLatest = () => listRef.current?.scrollToLatest();

  function showUnseenMessages(latestMessageId) {
    Keyboard.dismiss();
    scrollToLatest();
    markMessageSeen(latestMessageId);
  }

  return (
    <>
      <View style={styles.thread}>
        <ReconnectingNotice />
        <QueryView query={query} skeleton={<ThreadSkeleton />} offlineMessageKey="ticket:cachedAt">
          {() => (
            <MessageList
              ref={listRef}
              query={query}
              messages={messages}
              renderMessage={renderMessage}
              intro={<TicketSummary ticket={ticket} onCustomerPress={onCustomerPress} />}
              onAtLatestChange={setIsAtLatest}
            />
          )}
        </QueryView>
      </View>
      {ticket.status === 'closed' ? (
        <ClosedFooter ticket={ticket} />
      ) : (
        <Composer
          ticket={ticket}
          seenMessageId={seenMessageId}
          onSent={scrollToLatest}
          onUnseenMessages={showUnseenMessages}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1, overflow: 'hidden' },
});
