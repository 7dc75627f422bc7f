import i18n from '../i18n';
import { findLanguage } from '../i18n/languages';
import moment from './moment';
import { getTimeZoneCity } from './timeZones';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Returns the `[unit, value]` pairs of a duration, from its largest nonzero unit down. */
function splitDuration(milliseconds) {
  const duration = moment.duration(Math.max(milliseconds, 0));
  const parts = [
    ['days', Math.floor(duration.asDays())],
    ['hours', duration.hours()],
    ['minutes', duration.minutes()],
  ];
  const firstIndex = parts.findIndex(([, value]) => value > 0);
  return firstIndex === -1 ? [['seconds', duration.seconds()]] : parts.slice(firstIndex);
}

export function createValueFormatters(languageCode) {
  const t = i18n.getFixedT(languageCode, 'format');
  const { countryNames } = findLanguage(languageCode);

  /** @param {Intl.NumberFormatOptions} [options] */
  function formatNumber(value, options) {
    return i18n.format(value, 'number', languageCode, options);
  }

  function formatDurationPart([unit, value]) {
    return t(`duration.${unit}`, { value });
  }

  /** "45s", "18m", "3h", "2d" */
  function formatShortDuration(milliseconds) {
    return formatDurationPart(splitDuration(milliseconds)[0]);
  }

  return {
    formatNumber,
    formatShortDuration,

    /** "45s", "18m", "1h 20m", "2d 3h" */
    formatDuration(milliseconds) {
      const [largestPart, nextPart] = splitDuration(milliseconds);
      const parts = nextPart?.[1] ? [largestPart, nextPart] : [largestPart];
      return parts.map(formatDurationPart).join(' ');
    },

    /** "4:59" */
    formatCountdown(milliseconds) {
      const totalSeconds = Math.max(Math.ceil(milliseconds / 1000), 0);
      const minutes = formatNumber(Math.floor(totalSeconds / 60));
      return `${minutes}:${formatNumber(totalSeconds % 60, { minimumIntegerDigits: 2 })}`;
    },

    /** "512 B", "84 KB", "1.5 MB" */
    formatFileSize(byteCount) {
      if (byteCount < BYTES_PER_KILOBYTE) {
        return t('fileSize.bytes', { value: byteCount });
      }
      const kilobytes = Math.round(byteCount / BYTES_PER_KILOBYTE);
      if (kilobytes < 1000) {
        return t('fileSize.kilobytes', { value: kilobytes });
      }
      return t('fileSize.megabytes', {
        value: Number((byteCount / BYTES_PER_MEGABYTE).toFixed(1)),
      });
    },

    /** "DE" gives "Germany". A code without a name is returned as it is. */
    formatCountry: (countryCode) => countryNames[countryCode] ?? countryCode,

    formatTimeZoneCity: (timeZone) => getTimeZoneCity(timeZone, languageCode),
  };
}
