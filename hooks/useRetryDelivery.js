import { retryMessageDelivery } from '../api/messages';
import { getErrorMessage } from '../i18n/errorMessage';
import { showErrorToast } from '../utils/toast';
import { useThreadCache } from './useThreadCache';

/** Returns a function that emails an undelivered reply again. */
export function useRetryDelivery(message) {
  const threadCache = useThreadCache();

  return async () => {
    try {
      await retryMessageDelivery(message.id);
      await threadCache.refetchThread(message.ticketId);
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  };
}
