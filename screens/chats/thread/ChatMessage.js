import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import MessageBubble from '../../../components/thread/MessageBubble';
import { useChatOutbox } from '../../../hooks/useChatOutbox';
import { useCurrentUserId } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';
import { useJoinDetails } from '../../../hooks/useJoinDetails';
import { removeOutboxMessage } from '../../../store/chatOutboxStore';

export default function ChatMessage({ message, visitorName, canRetry }) {
  const { t } = useTranslation('chats');
  const { formatTime } = useFormatters();
  const joinDetails = useJoinDetails();
  const { retryMessage } = useChatOutbox();
  const isOutgoing = message.sender === 'agent';
  const agentName = useCurrentUserId() === message.authorId ? t('ticket:you') : message.authorName;
  const authorName = isOutgoing ? agentName : visitorName || t('visitor.anonymous');

  return (
    <View>
      <MessageBubble
        isOutgoing={isOutgoing}
        body={message.body}
        caption={joinDetails([authorName, formatTime(message.createdAt)])}
        status={message.status}
        onRetry={canRetry ? () => retryMessage(message) : undefined}
      />
      {message.status === 'failed' && (
        <Button
          variant="link"
          label={t('thread.discardMessage')}
          onPress={() => removeOutboxMessage(message)}
          style={styles.discardButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  discardButton: { alignSelf: 'flex-end', marginEnd: 6 },
});
