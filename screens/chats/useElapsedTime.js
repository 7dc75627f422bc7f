import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';

const SECOND_MS = 1000;
const HOUR_MS = 60 * 60 * SECOND_MS;

/** The running time since `startedAt`: through `formatWithSeconds` for an hour, then as "1h 20m". */
export function useElapsedTime(startedAt, formatWithSeconds) {
  const { formatDuration } = useFormatters();
  const elapsedMs = Math.max(useNow(SECOND_MS) - Date.parse(startedAt), 0);

  return elapsedMs < HOUR_MS ? formatWithSeconds(elapsedMs) : formatDuration(elapsedMs);
}
