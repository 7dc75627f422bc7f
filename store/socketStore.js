import { create } from 'zustand';

export const useSocketStore = create(() => ({
  /**
   * "connecting" lasts until the first attempt succeeds or fails.
   *
   * @type {'connecting' | 'connected' | 'reconnecting'}
   */
  status: 'connecting',
}));
