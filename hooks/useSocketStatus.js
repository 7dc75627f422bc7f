import { useSocketStore } from '../store/socketStore';

/** @returns {import('../store/socketStore').SocketStatus} */
export function useSocketStatus() {
  return useSocketStore((state) => state.status);
}
