import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/Avatar';
import Text from '../../components/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/tokens';
import { useIsVisitorTyping } from '../../store/chatTypingStore';
import { isolateText } from '../../utils/bidi';
import { isWaiting } from '../../utils/chats';
import TypingLabel from './TypingLabel';
import { useVisitorName } from './useVisitorName';

/** The visitor and the last message. `children` go at the end of the row. */
export default function ChatSummary({ chat, children }) {
  const { t } = useTranslation('chats');
  const name = useVisitorName(chat.visitor);
  const isTyping = useIsVisitorTyping(chat.id);

  function getPreview({ lastMessage }) {
    if (!lastMessage) {
      return t('list.noMessages');
    }
    const { sender, excerpt } = lastMessage;
    return sender === 'agent' && chat.status === 'active'
      ? t('list.ownMessage', { excerpt: isolateText(excerpt) })
      : excerpt;
  }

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
        {isTyping ? (
          <TypingLabel />
        ) : (
          <Text
            variant="secondary"
            color="secondaryText"
            direction="content"
            numberOfLines={isWaiting(chat) ? 2 : 1}
          >
            {getPreview(chat)}
          </Text>
        )}
      </View>
      <View style={styles.details}>{children}</View>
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
  details: { alignItems: 'flex-end', gap: SPACING.xs, maxWidth: '45%' },
});
