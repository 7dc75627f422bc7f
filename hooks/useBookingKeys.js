import { useWorkspaceKey } from './useWorkspaceKey';

export function useBookingKeys() {
  const all = [...useWorkspaceKey(), 'bookings'];
  return {
    all,
    weeks: [...all, 'week'],
    upcoming: [...all, 'upcoming'],
    slots: [...all, 'slots'],
    defaults: [...all, 'defaults'],
  };
}
