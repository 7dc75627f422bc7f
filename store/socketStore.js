import { create } from 'zustand';

/** @typedef {'closed' | 'connecting' | 'connected' | 'reconnecting'} SocketStatus */

export const useSocketStore = create(() => ({
  /**
   * "connecting" lasts until the first handshake succeeds, fails or times out.
   *
   * @type {SocketStatus}
   */
  status: 'closed',
}));

export function waitForSocketStatusChange() {
  return new Promise((resolve) => {
    const unsubscribe = useSocketStore.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}
