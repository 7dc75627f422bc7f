import i18n from '../i18n';
import { findLanguage } from '../i18n/languages';
import moment from './moment';
import { createValueFormatters } from './valueFormatters';

const MAX_RELATIVE_DAYS = 7;

/**
 * A `date` is a Date, an ISO 8601 string, a timestamp or a moment. It is shown in `timeZone`, or
 * without one in the device's zone. A calendar setting that is null follows the language.
 */
export function createDateFormatters(languageCode, calendarSettings = {}) {
  const t = i18n.getFixedT(languageCode, 'format');
  const { momentLocale } = findLanguage(languageCode);
  const { formatShortDuration } = createValueFormatters(languageCode);
  const localeData = moment.localeData(momentLocale);
  const uses24HourClock =
    calendarSettings.uses24HourClock ?? t('patterns.time') === t('patterns.time24');
  const timePattern = uses24HourClock ? t('patterns.time24') : t('patterns.time12');

  function localizeDate(date, timeZone) {
    return (timeZone ? moment.tz(date, timeZone) : moment(date)).locale(momentLocale);
  }

  /** "9:32 AM" or "09:32" */
  function formatTime(date, timeZone) {
    return localizeDate(date, timeZone).format(timePattern);
  }

  /** "Jan 12", or "Jan 12, 2025" in another year */
  function formatDate(date, timeZone) {
    const localDate = localizeDate(date, timeZone);
    return localDate.format(localDate.isSame(Date.now(), 'year') ? t('patterns.monthDay') : 'll');
  }

  /** "Tue, Jan 12" */
  function formatWeekdayDate(date, timeZone) {
    return localizeDate(date, timeZone).format(t('patterns.weekdayDate'));
  }

  /** "Today", "Yesterday", "Tomorrow", "Tue, Jan 12", or "Jan 12, 2025" in another year */
  function formatDay(date, timeZone) {
    const localDate = localizeDate(date, timeZone).startOf('day');
    const today = localizeDate(Date.now(), timeZone).startOf('day');
    switch (Math.round(localDate.diff(today, 'days', true))) {
      case -1:
        return t('yesterday');
      case 0:
        return t('today');
      case 1:
        return t('tomorrow');
      default:
        return localDate.format(localDate.isSame(today, 'year') ? t('patterns.weekdayDate') : 'll');
    }
  }

  return {
    uses24HourClock,
    /** 0 is Sunday. */
    firstWeekday: calendarSettings.firstWeekday ?? localeData.firstDayOfWeek(),
    formatTime,
    formatDate,
    formatWeekdayDate,
    formatDay,

    /** "22:00" gives "10:00 PM" or "22:00". */
    formatClockTime: (clockTime) => formatTime(moment.utc(clockTime, 'HH:mm')),

    /** Like formatClockTime, but a full hour on a 12-hour clock is "10 PM". */
    formatShortClockTime(clockTime) {
      const time = localizeDate(moment.utc(clockTime, 'HH:mm'));
      return time.format(uses24HourClock || time.minute() > 0 ? timePattern : t('patterns.hour12'));
    },

    /** "Today, 9:32 AM" */
    formatDateTime: (date, timeZone) =>
      t('dateTime', { day: formatDay(date, timeZone), time: formatTime(date, timeZone) }),

    /** "9:32 AM" today, else "Jan 8, 9:32 AM" */
    formatTimestamp(date, timeZone) {
      const time = formatTime(date, timeZone);
      const isToday = localizeDate(date, timeZone).isSame(Date.now(), 'day');
      return isToday ? time : t('dateTime', { day: formatDate(date, timeZone), time });
    },

    /** "now", "2m", "3h", "2d", and after a week "Nov 3" */
    formatShortRelativeTime(date, now = Date.now()) {
      const elapsed = moment.duration(moment(now).diff(date));
      if (elapsed.asMinutes() < 1) {
        return t('now');
      }
      return elapsed.asDays() < MAX_RELATIVE_DAYS
        ? formatShortDuration(elapsed.asMilliseconds())
        : formatDate(date);
    },

    /** "Tuesday, January 12" */
    formatLongDate: (date, timeZone) => localizeDate(date, timeZone).format(t('patterns.longDate')),

    /** "January 2027" */
    formatMonthYear: (date, timeZone) =>
      localizeDate(date, timeZone).format(t('patterns.monthYear')),

    /** 1 gives "Monday", "Mon" (width "short") or "Mo" (width "narrow"). 0 is Sunday. */
    formatWeekday: (weekdayIndex, width = 'long') =>
      localizeDate(Date.now())
        .day(weekdayIndex)
        .format({ long: 'dddd', short: 'ddd', narrow: 'dd' }[width]),

    /** "2 hours ago", "in 5 minutes" */
    formatRelativeTime: (date, now = Date.now()) => localizeDate(date).from(now),
  };
}
