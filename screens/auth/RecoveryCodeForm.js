import { useTranslation } from 'react-i18next';

import FormSubmit from '../../components/auth/FormSubmit';
import TextCodeField from '../../components/auth/TextCodeField';
import { useCredentialForm } from '../../hooks/useCredentialForm';

export default function RecoveryCodeForm({ mutation }) {
  const { t } = useTranslation('auth');
  const form = useCredentialForm({ defaultValues: { code: '' }, mutation });

  return (
    <>
      <TextCodeField
        autoFocus
        form={form}
        label={t('recovery.label')}
        hint={t('recovery.hint')}
        autoComplete="off"
      />
      <FormSubmit form={form} label={t('code.submit')} lockoutTitle={t('code.lockoutTitle')} />
    </>
  );
}
