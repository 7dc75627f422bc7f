import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { WEEKDAY_NAMES } from '../../../constants/notifications';
import { useFormatters } from '../../../hooks/useFormatters';
import { isOvernight, parseDayHours } from './dayHours';
import DayHoursSheet from './DayHoursSheet';

export default function WorkingHoursGroup({ workingHours, isDisabled }) {
  const { t } = useTranslation('chats');
  const { firstWeekday, formatWeekday, formatClockTime } = useFormatters();
  const [editedDay, setEditedDay] = useState(null);
  const days = WEEKDAY_NAMES.map((_, offset) => {
    const index = (firstWeekday + offset) % WEEKDAY_NAMES.length;
    return { weekday: WEEKDAY_NAMES[index], title: formatWeekday(index) };
  });

  function describeHours(dayHours) {
    if (dayHours.mode !== 'custom') {
      return t(`routing.hours.modes.${dayHours.mode}`);
    }
    const times = { start: formatClockTime(dayHours.start), end: formatClockTime(dayHours.end) };
    return isOvernight(dayHours)
      ? t('routing.hours.overnightRange', times)
      : t('routing.hours.range', times);
  }

  return (
    <>
      <RowGroup>
        {days.map((day) => (
          <Row
            key={day.weekday}
            title={day.title}
            value={describeHours(parseDayHours(workingHours[day.weekday]))}
            isDisabled={isDisabled}
            onPress={() => setEditedDay(day)}
          />
        ))}
      </RowGroup>
      {editedDay && (
        <DayHoursSheet
          {...editedDay}
          workingHours={workingHours}
          onClose={() => setEditedDay(null)}
        />
      )}
    </>
  );
}
