import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppStateChange } from '../../../hooks/useAppStateChange';
import { useMarkChatRead } from '../../../hooks/useChatMutations';
import { useSocketStatus } from '../../../hooks/useSocketStatus';
import { useAppLockStore } from '../../../store/appLockStore';

function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isLocked = useAppLockStore((state) => state.enabledUserId !== null && state.isLocked);
  const [isAppActive, setIsAppActive] = useState(true);

  useAppStateChange((appState) => setIsAppActive(appState === 'active'));

  return isFocused && isAppActive && !isLocked;
}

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
