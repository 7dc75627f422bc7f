import throttle from 'lodash/throttle';
import { useEffect, useMemo } from 'react';

import { reportTyping } from '../api/chats';
import { TYPING_REPORT_INTERVAL_MS } from '../constants/chats';

/** Returns a throttled function that tells the chat's visitor that the agent is typing. */
export function useTypingReport(chatId) {
  const reportThrottled = useMemo(
    () => throttle(() => reportTyping(chatId), TYPING_REPORT_INTERVAL_MS, { trailing: false }),
    [chatId],
  );
  useEffect(() => reportThrottled.cancel, [reportThrottled]);
  return reportThrottled;
}
