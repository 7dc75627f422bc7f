import { useTranslation } from 'react-i18next';

import { useTextRules } from './useTextRules';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** The react-hook-form rules of each customer field, with the limits of server/api/openapi.yaml. */
export function useCustomerRules() {
  const { t } = useTranslation('customers');
  const createRules = useTextRules();

  return {
    name: createRules({ maxLength: 100, requiredMessage: t('form.nameRequired') }),
    email: createRules({
      maxLength: 320,
      requiredMessage: t('form.emailRequired'),
      pattern: EMAIL_PATTERN,
      patternMessage: t('errors.invalid_email'),
    }),
    organization: createRules({ maxLength: 100 }),
    phone: createRules({ maxLength: 40 }),
  };
}
