import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import MessageList from '../../../components/thread/MessageList';
import { useCurrentUserId } from '../../../hooks/useCurrentUser';
import { useIsVisitorTyping } from '../../../store/chatTypingStore';
import { isActiveWithAgent } from '../../../utils/chats';
import TypingLabel from '../TypingLabel';
import ChatComposer from './ChatComposer';
import ChatMessage from './ChatMessage';
import ChatStatusBar from './ChatStatusBar';
import { useReadReceipt } from './useReadReceipt';

export default function ChatThread({ chat, query, messages }) {
  const listRef = useRef(null);
  const canWrite = isActiveWithAgent(chat, useCurrentUserId());
  const visitorName = chat.visitor.name;
  const renderMessage = useCallback(
    (message) => <ChatMessage message={message} visitorName={visitorName} canRetry={canWrite} />,
    [visitorName, canWrite],
  );

  useReadReceipt({ chatId: chat.id, messages, isEnabled: canWrite });

  return (
    <>
      <MessageList
        ref={listRef}
        query={query}
        messages={messages}
        renderMessage={renderMessage}
        intro={<ChatIntro chat={chat} />}
        footer={<TypingIndicator chatId={chat.id} />}
      />
      {canWrite ? (
        <ChatComposer chatId={chat.id} onSend={() => listRef.current.scrollToLatest()} />
      ) : (
        <ChatStatusBar chat={chat} />
      )}
    </>
  );
}

function ChatIntro({ chat: { status, lastMessage, visitor } }) {
  const { t } = useTranslation('chats');

  if (!lastMessage && status === 'active') {
    return <Notice title={t('thread.proactiveTitle')} message={t('thread.proactiveMessage')} />;
  }
  return (
    visitor.email !== '' && (
      <RowGroup>
        <Row
          icon="mail-outline"
          overline={t('thread.unverifiedEmail')}
          title={visitor.email}
          titleDirection="ltr"
        />
      </RowGroup>
    )
  );
}

function TypingIndicator({ chatId }) {
  const isTyping = useIsVisitorTyping(chatId);

  return (
    <View aria-live="polite" style={styles.typing}>
      {isTyping && <TypingLabel />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height is reserved, so that messages do not move when typing starts.
  typing: { justifyContent: 'flex-end', minHeight: 24, paddingHorizontal: 6 },
});
