import { useTranslation } from 'react-i18next';

import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useCustomer } from '../../hooks/useCustomer';
import { useDeviceTimeZone } from '../../hooks/useDeviceSetting';
import { useJoinDetails } from '../../hooks/useJoinDetails';
import { useMeetingFormatters } from '../../hooks/useMeetingFormatters';
import { getDay } from '../../utils/calendarDays';
import { showSuccessToast } from '../../utils/toast';
import BookMeetingForm from './BookMeetingForm';

/** Opens with `customerId` from a customer's page, or with `day` from Calendar. */
export default function BookMeetingScreen({ navigation, route }) {
  const { t } = useTranslation('calendar');
  const { formatSlot, slotDetails } = useMeetingFormatters();
  const joinDetails = useJoinDetails();
  const timeZone = useDeviceTimeZone();
  const { customerId, day } = route.params ?? {};
  const customerQuery = useCustomer(customerId);

  function closeForm({ startsAt }) {
    showSuccessToast(t('book.success', { time: formatSlot(startsAt) }));
    if (customerId) {
      navigation.goBack();
    } else {
      navigation.popTo('Tabs', { screen: 'Calendar', params: { day: getDay(startsAt, timeZone) } });
    }
  }

  return (
    <Screen title={t('book.title')} subtitle={joinDetails(slotDetails)}>
      {customerId && !customerQuery.data ? (
        <QueryView query={customerQuery} />
      ) : (
        <BookMeetingForm
          initialCustomer={customerQuery.data}
          initialDay={day}
          onBooked={closeForm}
        />
      )}
    </Screen>
  );
}
