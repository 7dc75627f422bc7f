import { useTranslation } from 'react-i18next';

import { useServices } from '../../../context/ServicesProvider';
import { useUpdateChatRouting } from '../../../hooks/useChatRouting';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { showErrorToast } from '../../../utils/toast';

/** For a control that shows `pendingChanges` at once. A failure restores it and says so. */
export function useImmediateSave() {
  const { t } = useTranslation('chats');
  const { haptics } = useServices();
  const mutation = useUpdateChatRouting();

  return {
    pendingChanges: mutation.isPending ? mutation.variables : undefined,
    saveChanges: (changes) =>
      mutation.mutate(changes, {
        onSuccess: () => haptics.playLightImpact(),
        onError: (error) =>
          showErrorToast(t('routing.notSaved', { reason: getErrorMessage(error) })),
      }),
  };
}
