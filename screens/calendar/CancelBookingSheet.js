import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormField from '../../components/FormField';
import FormSheet from '../../components/FormSheet';
import { MAX_CANCEL_REASON_LENGTH, MIN_CANCEL_REASON_LENGTH } from '../../constants/bookings';
import { useCancelBooking } from '../../hooks/useBookingMutations';
import { useJoinDetails } from '../../hooks/useJoinDetails';
import { useMeetingFormatters } from '../../hooks/useMeetingFormatters';
import { countReasonCharacters, normalizeCancelReason } from '../../utils/bookings';
import { showSuccessToast } from '../../utils/toast';
import BookingFooter from './BookingFooter';

export default function CancelBookingSheet({ booking, onClose }) {
  const { t } = useTranslation('calendar');
  const { formatSlot } = useMeetingFormatters();
  const joinDetails = useJoinDetails();
  const cancellation = useCancelBooking(booking.id);
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });
  const characterCount = countReasonCharacters(useWatch({ control, name: 'reason' }));

  function validateReason(reason) {
    const length = countReasonCharacters(reason);
    if (length < MIN_CANCEL_REASON_LENGTH) {
      return t('cancel.reasonTooShort', { minimum: MIN_CANCEL_REASON_LENGTH });
    }
    return (
      length <= MAX_CANCEL_REASON_LENGTH ||
      t('common:validation.tooLong', { limit: MAX_CANCEL_REASON_LENGTH })
    );
  }

  function submitReason({ reason }) {
    cancellation.mutate(normalizeCancelReason(reason), {
      onSuccess() {
        showSuccessToast(t('cancel.success'));
        onClose();
      },
    });
  }

  return (
    <FormSheet
      isOpen
      isDirty={characterCount > 0}
      title={t('cancel.title')}
      subtitle={joinDetails([booking.customer.name, formatSlot(booking.startsAt)])}
      closeLabel={t('common:actions.close')}
      onClose={onClose}
      footer={
        <BookingFooter
          mutation={cancellation}
          variant="danger"
          label={t('cancel.title')}
          onPress={handleSubmit(submitReason)}
        />
      }
    >
      <FormField
        control={control}
        name="reason"
        multiline
        label={t('cancel.reason')}
        placeholder={t('cancel.reasonPlaceholder')}
        hint={t('cancel.reasonHint')}
        counter={{ count: characterCount, limit: MAX_CANCEL_REASON_LENGTH }}
        rules={{ validate: validateReason }}
      />
    </FormSheet>
  );
}
