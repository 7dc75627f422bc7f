import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Text from '../../components/Text';
import { SPACING } from '../../constants/tokens';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import ChatSummary from './ChatSummary';
import { useOpenChat } from './useOpenChat';

function ChatCard({ chat }) {
  const { t } = useTranslation('chats');
  const { formatShortRelativeTime } = useFormatters();
  const now = useNow();
  const openChat = useOpenChat();
  const { status, unreadCount, visitor, lastMessage, startedAt } = chat;

  return (
    <Card onPress={() => openChat(chat)} style={styles.card}>
      <ChatSummary chat={chat}>
        <Text variant="secondary" color="secondaryText">
          {formatShortRelativeTime(lastMessage?.createdAt ?? startedAt, now)}
        </Text>
        <View style={styles.indicators}>
          {!visitor.isPresent && <Chip label={t('visitor.left')} />}
          {status === 'active' && unreadCount > 0 && (
            <View role="img" aria-label={t('list.unread', { unreadCount })}>
              <Badge count={unreadCount} />
            </View>
          )}
        </View>
      </ChatSummary>
    </Card>
  );
}

export default memo(ChatCard);

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  indicators: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: 18,
  },
});
