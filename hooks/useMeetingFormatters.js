import { useTranslation } from 'react-i18next';

import { SLOT_MINUTES } from '../constants/bookings';
import { isolateText } from '../utils/bidi';
import { useDeviceTimeZone } from './useDeviceSetting';
import { useFormatters } from './useFormatters';

/** Texts for meeting times, in the agent's timezone. */
export function useMeetingFormatters() {
  const { t } = useTranslation('calendar');
  const { formatTime, formatTimeZoneCity, formatWeekdayDate } = useFormatters();
  const timeZone = useDeviceTimeZone();

  return {
    /** ["30 minutes", "Berlin time"] */
    slotDetails: [
      t('slots.duration', { minutes: SLOT_MINUTES }),
      t('slots.timeZone', { city: isolateText(formatTimeZoneCity(timeZone)) }),
    ],

    /** "Wed, Jan 13, 1:30 PM" */
    formatSlot: (startsAt) =>
      t('format:dateTime', {
        day: formatWeekdayDate(startsAt, timeZone),
        time: formatTime(startsAt, timeZone),
      }),

    /** "10:00 – 10:30 AM" or "11:30 AM – 12:00 PM" */
    formatTimeRange({ startsAt, endsAt }) {
      const end = formatTime(endsAt, timeZone);
      const start = formatTime(startsAt, timeZone).replace(/\s\S+$/, (suffix) =>
        end.endsWith(suffix) ? '' : suffix,
      );
      return t('card.timeRange', { start, end });
    },
  };
}
