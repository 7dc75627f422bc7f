import groupBy from 'lodash/groupBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import OptionPills from '../../components/OptionPills';
import { useSlots } from '../../hooks/useBookings';
import { useDeviceTimeZone } from '../../hooks/useDeviceSetting';
import { useFormatters } from '../../hooks/useFormatters';
import { getDay, getDayPeriod } from '../../utils/calendarDays';
import { formatTimeZoneOffset } from '../../utils/timeZones';
import SlotDays from './SlotDays';
import SlotSkeleton from './SlotSkeleton';

/** `value` is the `startsAt` of the chosen slot, or null. The picker opens on the first free day from `initialDay` on. */
export default function SlotPicker({ initialDay, value, onChange }) {
  const { t } = useTranslation('calendar');
  const { formatTime } = useFormatters();
  const timeZone = useDeviceTimeZone();
  const query = useSlots();
  const [requestedDay, setRequestedDay] = useState(initialDay);

  if (!query.data) {
    return query.isError ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <SlotSkeleton />
    );
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="time-outline"
        title={t('slots.emptyTitle')}
        message={t('slots.emptyMessage')}
      />
    );
  }

  const slotsByDay = groupBy(query.data, ({ startsAt }) => getDay(startsAt, timeZone));
  const days = Object.keys(slotsByDay);
  const selectedDay = days.find((day) => day >= requestedDay) ?? days[0];
  const slotsByPeriod = groupBy(slotsByDay[selectedDay], ({ startsAt }) =>
    getDayPeriod(startsAt, timeZone),
  );

  function selectDay(day) {
    setRequestedDay(day);
    onChange(null);
  }

  // When daylight saving time ends, an hour repeats. The offset tells its slots apart.
  function createOptions(slots) {
    const labels = slots.map(({ startsAt }) => formatTime(startsAt, timeZone));
    const hasRepeatedTimes = new Set(labels).size < labels.length;
    return slots.map(({ startsAt }, index) => ({
      value: startsAt,
      label: hasRepeatedTimes
        ? `${labels[index]} ${formatTimeZoneOffset(timeZone, startsAt)}`
        : labels[index],
    }));
  }

  return (
    <>
      <SlotDays days={days} value={selectedDay} onChange={selectDay} />
      {Object.entries(slotsByPeriod).map(([period, slots]) => (
        <OptionPills
          key={period}
          label={t(`slots.periods.${period}`)}
          options={createOptions(slots)}
          value={value}
          onChange={onChange}
          columnCount={3}
        />
      ))}
    </>
  );
}
