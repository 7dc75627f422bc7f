import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesProvider';
import { createDateFormatters } from '../utils/dateFormatters';
import { createValueFormatters } from '../utils/valueFormatters';

/** Formatters for the current language and the device's clock and calendar settings. */
export function useFormatters() {
  const { deviceInfo } = useServices();
  const { language } = useTranslation().i18n;

  return useMemo(
    () => ({
      ...createValueFormatters(language),
      ...createDateFormatters(language, deviceInfo.getCalendarSettings()),
    }),
    [language, deviceInfo],
  );
}
