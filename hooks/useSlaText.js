import { useTranslation } from 'react-i18next';

import { getSlaRemainingMs } from '../utils/tickets';
import { useFormatters } from './useFormatters';

const MINUTE_MS = 60_000;

/** Returns "SLA 18m" or "2h overdue", or null if the SLA of `ticket` is not at risk at `now`. */
export function useSlaText(ticket, now) {
  const { t } = useTranslation('inbox');
  const { formatShortDuration } = useFormatters();
  const remainingMs = getSlaRemainingMs(ticket, now);

  if (remainingMs === null) {
    return null;
  }
  const duration = formatShortDuration(Math.max(Math.abs(remainingMs), MINUTE_MS));
  return remainingMs > 0 ? t('sla.remaining', { duration }) : t('sla.overdue', { duration });
}
