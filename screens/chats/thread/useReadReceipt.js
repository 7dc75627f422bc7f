import { useEffect } from 'react';

import { useMarkChatRead } from '../../../hooks/useChatMutations';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useSocketStatus } from '../../../hooks/useSocketStatus';

/** Reports the chat as opened and read while the agent can see it. A reconnect repeats the report. */
export function useReadReceipt({ chatId, messages, isEnabled }) {
  const { mutate: markRead } = useMarkChatRead();
  const isVisible = useIsScreenVisible();
  const isConnected = useSocketStatus() === 'connected';
  const shouldReport = isEnabled && isVisible && isConnected;
  const sequence = messages.find((message) => message.sender === 'visitor')?.sequence ?? 0;

  useEffect(() => {
    if (shouldReport) {
      markRead({ chatId, sequence });
    }
  }, [shouldReport, chatId, sequence, markRead]);
}
