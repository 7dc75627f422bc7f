import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../components/Button';
import Text from '../../../components/Text';
import ComposerFrame from '../../../components/thread/ComposerFrame';
import { SPACING } from '../../../constants/tokens';
import { useChatOutbox } from '../../../hooks/useChatOutbox';
import { useDraftKey } from '../../../hooks/useDraftKey';
import { getDraft, removeDraft } from '../../../store/draftStore';
import { isolateText } from '../../../utils/bidi';
import { isWaiting } from '../../../utils/chats';
import { normalizeBody } from '../../../utils/drafts';
import AcceptChatButton from '../AcceptChatButton';

/** Replaces the composer in a chat that is queued, ended or with another agent. */
export default function ChatStatusBar({ chat }) {
  const { t } = useTranslation('chats');
  const navigation = useNavigation();

  useDraftRecovery(chat.id);

  return (
    <ComposerFrame style={styles.bar}>
      <Text
        role="status"
        variant="secondary"
        color="secondaryText"
        align="center"
        style={styles.text}
      >
        {t(`thread.status.${chat.ticketId ? 'converted' : chat.status}`, {
          name: isolateText(chat.agentName),
        })}
      </Text>
      {chat.status === 'queued' && (
        <AcceptChatButton chatId={chat.id} variant={isWaiting(chat) ? 'accent' : 'secondary'} />
      )}
      {chat.ticketId && (
        <Button
          label={t('thread.openTicket')}
          onPress={() => navigation.navigate('Ticket', { ticketId: chat.ticketId })}
        />
      )}
    </ComposerFrame>
  );
}

/** Shows the text that was in the composer as an unsent message, which the agent can copy or discard. */
function useDraftRecovery(chatId) {
  const draftKey = useDraftKey(chatId);
  const { storeUnsentMessage } = useChatOutbox();
  const recoverDraft = useEffectEvent(() => {
    const body = normalizeBody(getDraft(draftKey).body);
    if (body !== '') {
      storeUnsentMessage(chatId, body);
      removeDraft(draftKey);
    }
  });

  useEffect(() => recoverDraft(), []);
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.xs },
  text: { paddingVertical: SPACING.sm },
});
