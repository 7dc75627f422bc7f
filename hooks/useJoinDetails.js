import { useTranslation } from 'react-i18next';

import { getTextDirection, isolateText } from '../utils/bidi';
import { useLayoutDirection } from './useLayoutDirection';

/** Returns a function that joins the non-empty `parts` with the language's separator. Each part keeps its own order. */
export function useJoinDetails() {
  const { t } = useTranslation('format');
  const { isRTL } = useLayoutDirection();

  return (parts) =>
    parts
      .filter(Boolean)
      .map((part) => (isRTL || getTextDirection(part) === 'rtl' ? isolateText(part) : part))
      .join(t('detailSeparator'));
}
