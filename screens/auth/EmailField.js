import { useTranslation } from 'react-i18next';

import FormField from '../../components/FormField';

// The server normalizes case, surrounding spaces and full-width characters.
const EMAIL_PATTERN = /^\s*\S+[@＠]\S+\s*$/;

export default function EmailField({ form, ...fieldProps }) {
  const { t } = useTranslation('auth');

  return (
    <FormField
      control={form.control}
      name="email"
      rules={{
        required: t('email.required'),
        pattern: { value: EMAIL_PATTERN, message: t('email.invalid') },
      }}
      label={t('email.label')}
      icon="mail-outline"
      direction="ltr"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
