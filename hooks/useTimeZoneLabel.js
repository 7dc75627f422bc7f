import { formatTimeZoneOffset } from '../utils/timeZones';
import { useFormatters } from './useFormatters';
import { useJoinDetails } from './useJoinDetails';
import { useNow } from './useNow';

/** "Europe/Berlin" gives "Berlin · GMT+1". */
export function useTimeZoneLabel(name) {
  const { formatTimeZoneCity } = useFormatters();
  const joinDetails = useJoinDetails();
  return joinDetails([formatTimeZoneCity(name), formatTimeZoneOffset(name, useNow())]);
}
