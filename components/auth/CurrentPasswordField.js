import { useTranslation } from 'react-i18next';

import FormField from '../FormField';
import PasswordField from '../PasswordField';

/** The password field of a `useCredentialForm`. Return focuses `nextFieldName`, or else submits. */
export default function CurrentPasswordField({ form, nextFieldName, ...fieldProps }) {
  const { t } = useTranslation('auth');

  return (
    <FormField
      as={PasswordField}
      control={form.control}
      name="password"
      rules={{ required: t('password.required') }}
      label={t('password.label')}
      autoComplete="current-password"
      enterKeyHint={nextFieldName ? 'next' : 'go'}
      submitBehavior={nextFieldName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={nextFieldName ? () => form.setFocus(nextFieldName) : form.submit}
      {...fieldProps}
    />
  );
}
