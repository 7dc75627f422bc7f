import { useTranslation } from 'react-i18next';

import FormField from '../FormField';

/** The `code` field of a `useCredentialForm`, with a keyboard that can type a recovery code. */
export default function TextCodeField({ form, ...fieldProps }) {
  const { t } = useTranslation('auth');

  return (
    <FormField
      control={form.control}
      name="code"
      rules={{ required: t('code.required') }}
      icon="key-outline"
      direction="ltr"
      isDisabled={form.lockout.isRunning}
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={form.submit}
      {...fieldProps}
    />
  );
}
