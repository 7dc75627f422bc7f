import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';

/** The name or address that the visitor gave, or else "Visitor from Spain". */
export function useVisitorName({ name, email, country } = {}) {
  const { t } = useTranslation('chats');
  const { formatCountry } = useFormatters();
  const anonymousName = country
    ? t('visitor.fromCountry', { country: formatCountry(country) })
    : t('visitor.anonymous');

  return name || email || anonymousName;
}
