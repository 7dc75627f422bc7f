import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../../components/ConfirmSheet';
import ErrorNotice from '../../../components/ErrorNotice';
import { useEndChat } from '../../../hooks/useChatMutations';
import { showSuccessToast } from '../../../utils/toast';

export default function EndChatSheet({ chatId, isOpen, onClose }) {
  const { t } = useTranslation('chats');
  const navigation = useNavigation();
  const mutation = useEndChat(() => {
    onClose();
    showSuccessToast(t('end.done'));
    // The agent can leave the chat before the response arrives.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('end.title')}
      message={t('end.message')}
      confirmLabel={t('end.action')}
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate(chatId)}
    >
      <ErrorNotice error={mutation.error} />
    </ConfirmSheet>
  );
}
