import { useTranslation } from 'react-i18next';

import CurrentPasswordField from '../../../components/auth/CurrentPasswordField';
import FormSubmit from '../../../components/auth/FormSubmit';
import DiscardChangesGuard from '../../../components/DiscardChangesGuard';
import FormBody from '../../../components/FormBody';
import FormField from '../../../components/FormField';
import OfflineNotice from '../../../components/OfflineNotice';
import PasswordField from '../../../components/PasswordField';
import Screen from '../../../components/Screen';
import { useServices } from '../../../context/ServicesProvider';
import { useCredentialForm } from '../../../hooks/useCredentialForm';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useChangePassword } from '../../../hooks/useSessions';
import { showSuccessToast } from '../../../utils/toast';

export default function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation('security');
  const { haptics } = useServices();
  const isOffline = useIsOffline();
  const mutation = useChangePassword();
  const form = useCredentialForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    mutation,
    onSuccess() {
      haptics.playSuccess();
      showSuccessToast(t('password.changed'));
      navigation.goBack();
    },
  });

  return (
    <Screen title={t('password.title')} subtitle={t('password.subtitle')}>
      <FormBody>
        {isOffline && <OfflineNotice />}
        <CurrentPasswordField
          form={form}
          name="currentPassword"
          label={t('password.currentLabel')}
          nextFieldName="newPassword"
        />
        <FormField
          as={PasswordField}
          control={form.control}
          name="newPassword"
          rules={{ required: t('password.newRequired') }}
          label={t('password.newLabel')}
          hint={t('password.newHint')}
          icon="key-outline"
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
        <FormSubmit form={form} label={t('password.submit')} isDisabled={isOffline} />
      </FormBody>
      <DiscardChangesGuard isDirty={form.formState.isDirty} saveStatus={mutation.status} />
    </Screen>
  );
}
