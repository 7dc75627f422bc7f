import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import { SPACING } from '../../../constants/tokens';
import { useCurrentUserId } from '../../../hooks/useCurrentUser';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useIsAdmin } from '../../../hooks/useMemberships';

export default function ChatActions({ chat, onConvert, onEnd }) {
  const { t } = useTranslation('chats');
  const userId = useCurrentUserId();
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();
  const isPermitted = isAdmin || chat.status !== 'active' || chat.agentId === userId;
  const canConvert = Boolean(chat.lastMessage) && !chat.ticketId;
  const canEnd = chat.status !== 'ended';

  if (!isPermitted || !(canConvert || canEnd)) {
    return null;
  }
  return (
    <View style={styles.actions}>
      {canConvert && (
        <Button
          variant="header"
          icon="file-tray-outline"
          label={t('convert.title')}
          isDisabled={isOffline}
          onPress={onConvert}
          style={styles.button}
        />
      )}
      {canEnd && (
        <Button
          variant="header"
          icon="checkmark-done"
          label={t('end.action')}
          isDisabled={isOffline}
          onPress={onEnd}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexShrink: 1, paddingHorizontal: SPACING.md },
});
