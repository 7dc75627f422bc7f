import { formatTimeZoneOffset, getTimeZoneCity } from '../utils/timeZones';
import { useJoinDetails } from './useJoinDetails';
import { useNow } from './useNow';

/** "Europe/Berlin" gives "Berlin · GMT+1". */
export function useTimeZoneLabel(name) {
  const joinDetails = useJoinDetails();
  return joinDetails([getTimeZoneCity(name), formatTimeZoneOffset(name, useNow())]);
}
