import { useTranslation } from 'react-i18next';

import { useDeviceTimeZone } from '../../../hooks/useDeviceSetting';
import { useFormatters } from '../../../hooks/useFormatters';
import { useJoinDetails } from '../../../hooks/useJoinDetails';
import { useNow } from '../../../hooks/useNow';
import { useUpcomingTimeText } from '../../../hooks/useUpcomingTimeText';
import { isUpcoming } from '../../../utils/quietHours';
import { formatTimeZoneOffset } from '../../../utils/timeZones';

/** Puts the server's computed state into words, and names the zone if the phone's clock differs. */
export function useQuietHoursStatus({ quietStart, quietTz, isInQuietHours, quietHoursChangeAt }) {
  const { t } = useTranslation('notifications');
  const { formatTime, formatTimeZoneCity } = useFormatters();
  const { describeStart } = useUpcomingTimeText(quietTz);
  const joinDetails = useJoinDetails();
  const deviceTimeZone = useDeviceTimeZone();
  const now = useNow();

  if (quietStart === null) {
    return t('quietHours.offHint');
  }
  if (!isUpcoming(quietHoursChangeAt, now)) {
    return t('summary.on');
  }
  const differsFromDevice =
    formatTimeZoneOffset(quietTz, now) !== formatTimeZoneOffset(deviceTimeZone, now);
  return joinDetails([
    isInQuietHours
      ? t('quietHours.quietUntil', { end: formatTime(quietHoursChangeAt, quietTz) })
      : describeStart(quietHoursChangeAt),
    differsFromDevice && t('quietHours.cityTime', { city: formatTimeZoneCity(quietTz) }),
  ]);
}
