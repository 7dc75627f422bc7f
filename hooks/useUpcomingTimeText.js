import { useTranslation } from 'react-i18next';

import { classifyUpcomingDay } from '../utils/quietHours';
import { useDeviceTimeZone } from './useDeviceSetting';
import { useFormatters } from './useFormatters';
import { useNow } from './useNow';

/** Sentences about a future `date`, in `timeZone` or else in the device's zone. */
export function useUpcomingTimeText(timeZone) {
  const { t } = useTranslation('notifications');
  const { formatTime, formatWeekdayDate } = useFormatters();
  const now = useNow();
  const deviceTimeZone = useDeviceTimeZone();
  const zone = timeZone ?? deviceTimeZone;

  const getDay = (date) => classifyUpcomingDay(date, now, zone);
  const getValues = (date) => ({
    time: formatTime(date, zone),
    day: formatWeekdayDate(date, zone),
  });

  return {
    /** "Starts tonight at 10:00 PM" */
    describeStart: (date) => t(`starts.${getDay(date)}`, getValues(date)),
    /** "7:00 AM" or "tomorrow at 7:00 AM", to follow "until". */
    describeEnd: (date) => t(`end.${getDay(date)}`, getValues(date)),
  };
}
