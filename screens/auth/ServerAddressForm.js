import { useTranslation } from 'react-i18next';

import FormSubmit from '../../components/auth/FormSubmit';
import FormField from '../../components/FormField';
import { useChangeServer } from '../../hooks/useChangeServer';
import { useCredentialForm } from '../../hooks/useCredentialForm';
import { formatServerAddress } from '../../utils/serverAddress';

export default function ServerAddressForm({ serverUrl, onSaved }) {
  const { t } = useTranslation('auth');
  const form = useCredentialForm({
    defaultValues: { address: formatServerAddress(serverUrl) },
    mutation: useChangeServer(),
    onSuccess: onSaved,
  });

  return (
    <>
      <FormField
        control={form.control}
        name="address"
        label={t('server.label')}
        hint={t('server.hint')}
        icon="server-outline"
        direction="ltr"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FormSubmit form={form} label={t('server.submit')} />
    </>
  );
}
