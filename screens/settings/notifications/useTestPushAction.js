import { useTranslation } from 'react-i18next';

import { useSendTestPush } from '../../../hooks/useSendTestPush';
import { useUpcomingTimeText } from '../../../hooks/useUpcomingTimeText';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { showErrorToast, showInfoToast, showSuccessToast } from '../../../utils/toast';

const TOASTS_BY_OUTCOME = {
  sent_over_socket: showSuccessToast,
  sent_to_gateway: showSuccessToast,
  quiet_hours: showInfoToast,
  paused: showInfoToast,
};

/** `sendTest` sends a test push and says what happened to it. */
export function useTestPushAction() {
  const { t } = useTranslation('notifications');
  const { describeEnd } = useUpcomingTimeText();
  const { mutate, isPending } = useSendTestPush();

  function showOutcome({ outcome, quietUntil }) {
    const showToast = TOASTS_BY_OUTCOME[outcome] ?? showErrorToast;
    showToast(t(`test.outcome.${outcome}`, { end: quietUntil && describeEnd(quietUntil) }));
  }

  function sendTest() {
    mutate(undefined, {
      onSuccess: showOutcome,
      onError: (error) => showErrorToast(getErrorMessage(error)),
    });
  }

  return { sendTest, isSending: isPending };
}
