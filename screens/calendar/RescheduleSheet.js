import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BottomSheet from '../../components/BottomSheet';
import { useRescheduleBooking } from '../../hooks/useBookingMutations';
import { useDeviceTimeZone } from '../../hooks/useDeviceSetting';
import { useJoinDetails } from '../../hooks/useJoinDetails';
import { useMeetingFormatters } from '../../hooks/useMeetingFormatters';
import { isSlotConflict } from '../../utils/bookings';
import { getDay } from '../../utils/calendarDays';
import { showSuccessToast } from '../../utils/toast';
import BookingFooter from './BookingFooter';
import SlotPicker from './SlotPicker';

export default function RescheduleSheet({ booking, onRescheduled, onClose }) {
  const { t } = useTranslation('calendar');
  const { formatSlot, slotDetails } = useMeetingFormatters();
  const joinDetails = useJoinDetails();
  const timeZone = useDeviceTimeZone();
  const rescheduling = useRescheduleBooking(booking.id);
  const [startsAt, setStartsAt] = useState(null);

  function submitSlot() {
    rescheduling.mutate(startsAt, {
      onSuccess(movedBooking) {
        showSuccessToast(t('reschedule.success', { time: formatSlot(movedBooking.startsAt) }));
        onRescheduled(movedBooking);
        onClose();
      },
      onError(error) {
        if (isSlotConflict(error)) {
          setStartsAt(null);
        }
      },
    });
  }

  return (
    <BottomSheet
      isOpen
      isTall
      title={t('reschedule.title')}
      subtitle={joinDetails([booking.customer.name, ...slotDetails])}
      onClose={onClose}
      footer={
        <BookingFooter
          mutation={rescheduling}
          label={
            startsAt ? t('reschedule.submit', { time: formatSlot(startsAt) }) : t('slots.choose')
          }
          isDisabled={!startsAt}
          onPress={submitSlot}
        />
      }
    >
      <SlotPicker
        initialDay={getDay(booking.startsAt, timeZone)}
        value={startsAt}
        onChange={setStartsAt}
      />
    </BottomSheet>
  );
}
