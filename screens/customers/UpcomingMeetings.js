import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import SectionLabel from '../../components/SectionLabel';
import { useDeviceTimeZone } from '../../hooks/useDeviceSetting';
import { useFormatters } from '../../hooks/useFormatters';
import { useMeetingFormatters } from '../../hooks/useMeetingFormatters';
import { useNow } from '../../hooks/useNow';
import { hasEnded } from '../../utils/bookings';
import { getDay } from '../../utils/calendarDays';

/** The agent's meetings with one customer. Each opens Calendar on its day. */
export default function UpcomingMeetings({ query }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const { formatWeekdayDate } = useFormatters();
  const { formatTimeRange } = useMeetingFormatters();
  const timeZone = useDeviceTimeZone();
  const now = useNow();
  // A cached list can hold meetings that have ended since it was loaded.
  const bookings = (query.data ?? []).filter((booking) => !hasEnded(booking, now));

  function openCalendar({ startsAt }) {
    navigation.popTo('Tabs', { screen: 'Calendar', params: { day: getDay(startsAt, timeZone) } });
  }

  if (query.isLoadingError) {
    return (
      <Notice
        isInline
        variant="warning"
        message={t('meetings.loadFailed')}
        action={{ label: t('common:actions.retry'), onPress: query.refetch }}
      />
    );
  }
  if (bookings.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('meetings.title')}</SectionLabel>
      <RowGroup>
        {bookings.map((booking) => (
          <Row
            key={booking.id}
            icon="videocam-outline"
            title={formatWeekdayDate(booking.startsAt, timeZone)}
            subtitle={formatTimeRange(booking)}
            onPress={() => openCalendar(booking)}
          />
        ))}
      </RowGroup>
    </>
  );
}
