import { memo } from 'react';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Touchable from '../../components/Touchable';
import { SPACING } from '../../constants/tokens';
import { useFormatters } from '../../hooks/useFormatters';
import AcceptChatButton from './AcceptChatButton';
import ChatSummary from './ChatSummary';
import { useElapsedTime } from './useElapsedTime';
import { useOpenChat } from './useOpenChat';

/** Only the chat that `isNext` in the queue has the gold button. */
function WaitingChatCard({ chat, isNext }) {
  const openChat = useOpenChat();

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openChat(chat)}>
        <ChatSummary chat={chat}>
          <WaitingTime startedAt={chat.startedAt} />
        </ChatSummary>
      </Touchable>
      <AcceptChatButton
        chatId={chat.id}
        variant={isNext ? 'accent' : 'primary'}
        size="small"
        onAccepted={openChat}
      />
    </Card>
  );
}

function WaitingTime({ startedAt }) {
  const { formatCountdown } = useFormatters();
  const label = useElapsedTime(startedAt, formatCountdown);

  return <Chip tone="amber" icon="time-outline" label={label} />;
}

export default memo(WaitingChatCard);

const styles = StyleSheet.create({
  card: { gap: SPACING.cardGap, paddingTop: SPACING.md },
});
