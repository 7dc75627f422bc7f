import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { useFormatters } from '../../../hooks/useFormatters';
import { useWeekdays } from '../../../hooks/useWeekdays';
import { isOvernight, parseDayHours } from './dayHours';
import DayHoursSheet from './DayHoursSheet';

export default function WorkingHoursGroup({ workingHours, isDisabled }) {
  const { t } = useTranslation('chats');
  const { formatClockTime } = useFormatters();
  const [editedDay, setEditedDay] = useState(null);
  const days = useWeekdays();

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
