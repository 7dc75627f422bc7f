import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/Avatar';
import Text from '../../components/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/tokens';
import { useIsVisitorTyping } from '../../store/chatTypingStore';
import { isWaiting } from '../../utils/chats';
import TypingLabel from './TypingLabel';
import { useVisitorName } from './useVisitorName';

/** The visitor and the last message. `children` go at the end of the row. */
export default function ChatSummary({ chat, children }) {
  const name = useVisitorName(chat.visitor);
  const isTyping = useIsVisitorTyping(chat.id);

  return (
    <View style={styles.row}>
      <Avatar
        name={chat.visitor.name}
        colorKey={chat.visitorId}
        tone={isWaiting(chat) ? 'amber' : undefined}
      />
      <View style={styles.texts}>
        <Text weight="semibold" direction="content" numberOfLines={1}>
          {name}
        </Text>
        {isTyping ? <TypingLabel /> : <MessagePreview chat={chat} />}
      </View>
      <View style={styles.details}>{children}</View>
    </View>
  );
}

// The excerpt has its own Text, so that it is truncated at its end whatever its direction.
function MessagePreview({ chat }) {
  const { t } = useTranslation('chats');
  const isOwnMessage = chat.status === 'active' && chat.lastMessage?.sender === 'agent';

  return (
    <View style={styles.preview}>
      {isOwnMessage && (
        <Text variant="secondary" color="secondaryText">
          {t('list.ownMessagePrefix')}
        </Text>
      )}
      <Text
        variant="secondary"
        color="secondaryText"
        direction="content"
        numberOfLines={isWaiting(chat) ? 2 : 1}
        style={styles.texts}
      >
        {chat.lastMessage?.excerpt ?? t('list.noMessages')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.cardGap,
    minHeight: MIN_TOUCH_SIZE,
  },
  texts: { flex: 1 },
  preview: { flexDirection: 'row', gap: SPACING.xs },
  details: { alignItems: 'flex-end', gap: SPACING.xs, maxWidth: '45%' },
});
