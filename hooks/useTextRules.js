import { useTranslation } from 'react-i18next';

/** Returns a factory of react-hook-form rules for trimmed text, measured in code points as the server does. */
export function useTextRules() {
  const { t } = useTranslation('common');

  return ({ maxLength, requiredMessage, pattern, patternMessage }) => ({
    validate(value) {
      const text = value.trim();
      if (text === '') {
        return requiredMessage ?? true;
      }
      if ([...text].length > maxLength) {
        return t('validation.tooLong', { limit: maxLength });
      }
      return !pattern || pattern.test(text) || patternMessage;
    },
  });
}
