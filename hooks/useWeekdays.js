import { WEEKDAY_NAMES } from '../constants/notifications';
import { useFormatters } from './useFormatters';

/** The days of the week in the locale's order. `weekday` is the API's name. */
export function useWeekdays() {
  const { firstWeekday, formatWeekday } = useFormatters();

  return WEEKDAY_NAMES.map((_name, offset) => {
    const index = (firstWeekday + offset) % WEEKDAY_NAMES.length;
    return {
      weekday: WEEKDAY_NAMES[index],
      title: formatWeekday(index),
      narrowTitle: formatWeekday(index, 'narrow'),
    };
  });
}
