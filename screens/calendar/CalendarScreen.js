import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import DateTimeSheet from '../../components/DateTimeSheet';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { useCalendarWeek } from '../../hooks/useCalendarWeek';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useJoinDetails } from '../../hooks/useJoinDetails';
import { addDays, getDay, getStartOfDay, getWeekday } from '../../utils/calendarDays';
import BookingList from './BookingList';
import WeekStrip from './WeekStrip';

export default function CalendarScreen({ navigation, route }) {
  const { t } = useTranslation('calendar');
  const { formatDate, formatDay, formatWeekdayDate, formatWeekday } = useFormatters();
  const joinDetails = useJoinDetails();
  const isOffline = useIsOffline();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const week = useCalendarWeek(route.params?.day);
  const { selectedDay, timeZone } = week;
  const meetingCount = week.countMeetings(selectedDay);
  const hasRelativeName = [-1, 0, 1].some((offset) => addDays(week.today, offset) === selectedDay);

  const selectDay = (day) => navigation.setParams({ day: day === week.today ? undefined : day });
  const selectDate = (date) => selectDay(getDay(date, timeZone));
  const openBookingForm = () => navigation.navigate('BookMeeting', { day: selectedDay });

  return (
    <Screen
      variant="large"
      title={hasRelativeName ? formatDay(selectedDay, timeZone) : formatDate(selectedDay)}
      subtitle={joinDetails([
        hasRelativeName ? formatWeekdayDate(selectedDay) : formatWeekday(getWeekday(selectedDay)),
        meetingCount > 0 && t('meetingCount', { count: meetingCount }),
      ])}
      actions={
        <>
          <IconButton
            variant="header"
            icon="calendar-outline"
            label={t('chooseDate')}
            onPress={() => setIsPickingDate(true)}
          />
          <IconButton
            variant="header"
            icon="add"
            label={t('book.title')}
            isDisabled={isOffline}
            onPress={openBookingForm}
          />
        </>
      }
      headerContent={<WeekStrip week={week} onSelectDay={selectDay} />}
    >
      <BookingList week={week} onBook={openBookingForm} onSelectDate={selectDate} />
      <DateTimeSheet
        isOpen={isPickingDate}
        title={t('chooseDate')}
        mode="date"
        value={getStartOfDay(selectedDay, timeZone)}
        timeZone={timeZone}
        onConfirm={selectDate}
        onClose={() => setIsPickingDate(false)}
      />
    </Screen>
  );
}
