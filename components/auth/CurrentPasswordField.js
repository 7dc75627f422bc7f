import { useTranslation } from 'react-i18next';

import FormField from '../FormField';
import PasswordField from '../PasswordField';

/** The field of a `useCredentialForm` that a password manager fills. */
export default function CurrentPasswordField({ form, ...fieldProps }) {
  const { t } = useTranslation('auth');

  return (
    <FormField
      as={PasswordField}
      control={form.control}
      name="password"
      rules={{ required: t('password.required') }}
      label={t('password.label')}
      autoComplete="current-password"
      enterKeyHint="go"
      onSubmitEditing={form.submit}
      {...fieldProps}
    />
  );
}
