import { useTranslation } from 'react-i18next';

import CurrentPasswordField from '../../components/auth/CurrentPasswordField';
import FormSubmit from '../../components/auth/FormSubmit';
import { useUnlockWithPassword } from '../../hooks/useAppLock';
import { useCredentialForm } from '../../hooks/useCredentialForm';

export default function UnlockPasswordForm() {
  const { t } = useTranslation('security');
  const form = useCredentialForm({
    defaultValues: { password: '' },
    mutation: useUnlockWithPassword(),
  });

  return (
    <>
      <CurrentPasswordField form={form} />
      <FormSubmit form={form} label={t('lock.unlock')} />
    </>
  );
}
