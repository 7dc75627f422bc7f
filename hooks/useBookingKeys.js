import { useWorkspaceKey } from './useWorkspaceKey';

export function useBookingKeys() {
  const all = [...useWorkspaceKey(), 'bookings'];
  return { all, weeks: [...all, 'week'], slots: [...all, 'slots'], defaults: [...all, 'defaults'] };
}
