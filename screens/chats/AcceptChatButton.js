import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import { useAcceptChat } from '../../hooks/useChatMutations';
import { useIsOffline } from '../../hooks/useIsOffline';

export default function AcceptChatButton({ chatId, onAccepted, ...buttonProps }) {
  const { t } = useTranslation('chats');
  const isOffline = useIsOffline();
  const mutation = useAcceptChat(onAccepted);

  return (
    <Button
      label={t('accept')}
      isLoading={mutation.isPending}
      isDisabled={isOffline}
      onPress={() => mutation.mutate(chatId)}
      {...buttonProps}
    />
  );
}
