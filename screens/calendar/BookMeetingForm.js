import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import DiscardChangesGuard from '../../components/DiscardChangesGuard';
import FormBody from '../../components/FormBody';
import { useCreateBooking } from '../../hooks/useBookingMutations';
import { useBookingDefaults } from '../../hooks/useBookings';
import { useMeetingFormatters } from '../../hooks/useMeetingFormatters';
import { extractMeetingUrl, isSlotConflict } from '../../utils/bookings';
import CustomerField from '../customers/CustomerField';
import BookingFooter from './BookingFooter';
import MeetingUrlField from './MeetingUrlField';
import SlotPicker from './SlotPicker';

export default function BookMeetingForm({ initialCustomer = null, initialDay, onBooked }) {
  const { t } = useTranslation('calendar');
  const { formatSlot } = useMeetingFormatters();
  const creation = useCreateBooking();
  const lastMeetingUrl = useBookingDefaults().data?.meetingUrl;
  const { control, formState, getFieldState, handleSubmit, resetField } = useForm({
    defaultValues: { customer: initialCustomer, meetingUrl: '', startsAt: null },
  });
  const customerField = useController({ control, name: 'customer' }).field;
  const slotField = useController({ control, name: 'startsAt' }).field;

  useEffect(() => {
    if (lastMeetingUrl && !getFieldState('meetingUrl').isDirty) {
      resetField('meetingUrl', { defaultValue: lastMeetingUrl });
    }
  }, [lastMeetingUrl, getFieldState, resetField]);

  function submitBooking({ customer, meetingUrl, startsAt }) {
    creation.mutate(
      { customerId: customer.id, meetingUrl: extractMeetingUrl(meetingUrl), startsAt },
      {
        onSuccess: onBooked,
        onError(error) {
          if (isSlotConflict(error)) {
            slotField.onChange(null);
          }
        },
      },
    );
  }

  // The button names the missing choice, whose field can be scrolled out of view.
  function getSubmitLabel() {
    if (!customerField.value) {
      return t('book.customerRequired');
    }
    return slotField.value
      ? t('book.submit', { time: formatSlot(slotField.value) })
      : t('slots.choose');
  }

  return (
    <FormBody
      footer={
        <BookingFooter
          mutation={creation}
          variant="accent"
          label={getSubmitLabel()}
          isDisabled={!customerField.value || !slotField.value}
          onPress={handleSubmit(submitBooking)}
        />
      }
    >
      <CustomerField
        label={t('book.customer')}
        customer={customerField.value}
        onChange={customerField.onChange}
      />
      <MeetingUrlField control={control} />
      <SlotPicker initialDay={initialDay} value={slotField.value} onChange={slotField.onChange} />
      <DiscardChangesGuard isDirty={formState.isDirty} saveStatus={creation.status} />
    </FormBody>
  );
}
