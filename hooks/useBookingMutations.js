import { useMutation, useQueryClient } from '@tanstack/react-query';

import { cancelBooking, createBooking, rescheduleBooking } from '../api/bookings';
import { useServices } from '../context/ServicesProvider';
import { useApplyBooking } from './useApplyBooking';
import { useBookingKeys } from './useBookingKeys';
import { useIdempotentRequest } from './useIdempotentRequest';

function useBookingMutation(mutationFn) {
  const { haptics } = useServices();
  const queryClient = useQueryClient();
  const keys = useBookingKeys();
  const applyBooking = useApplyBooking();

  return useMutation({
    mutationFn,
    onSuccess(booking) {
      haptics.playLightImpact();
      applyBooking(booking);
    },
    // A refusal means that the cache is out of date. The error appears once it is current again.
    async onError(error) {
      if (!error.isNetworkError) {
        await queryClient.invalidateQueries({ queryKey: keys.all });
      }
    },
  });
}

export function useCreateBooking() {
  return useBookingMutation(useIdempotentRequest(createBooking));
}

export function useRescheduleBooking(bookingId) {
  return useBookingMutation((startsAt) => rescheduleBooking(bookingId, startsAt));
}

export function useCancelBooking(bookingId) {
  return useBookingMutation((reason) => cancelBooking(bookingId, reason));
}
