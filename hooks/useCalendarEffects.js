import { useApplyBooking } from './useApplyBooking';
import { useSocketEvent } from './useSocketEvent';

export function useCalendarEffects() {
  useSocketEvent('booking:updated', useApplyBooking());
}
