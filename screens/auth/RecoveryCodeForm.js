import { useTranslation } from 'react-i18next';

import FormSubmit from '../../components/auth/FormSubmit';
import FormField from '../../components/FormField';
import { useCredentialForm } from '../../hooks/useCredentialForm';

export default function RecoveryCodeForm({ mutation }) {
  const { t } = useTranslation('auth');
  const form = useCredentialForm({ defaultValues: { code: '' }, mutation });

  return (
    <>
      <FormField
        control={form.control}
        name="code"
        rules={{ required: t('code.required') }}
        label={t('recovery.label')}
        hint={t('recovery.hint')}
        icon="key-outline"
        direction="ltr"
        isDisabled={form.lockout.isRunning}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FormSubmit form={form} label={t('code.submit')} lockoutTitle={t('code.lockoutTitle')} />
    </>
  );
}
