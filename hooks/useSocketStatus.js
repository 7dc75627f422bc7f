import { useSocketStore } from '../store/socketStore';

/** @returns {'connecting' | 'connected' | 'reconnecting'} */
export function useSocketStatus() {
  return useSocketStore((state) => state.status);
}
