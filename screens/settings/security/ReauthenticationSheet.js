import noop from 'lodash/noop';
import { useTranslation } from 'react-i18next';

import CurrentPasswordField from '../../../components/auth/CurrentPasswordField';
import FormSubmit from '../../../components/auth/FormSubmit';
import TextCodeField from '../../../components/auth/TextCodeField';
import BottomSheet from '../../../components/BottomSheet';
import Text from '../../../components/Text';
import { useCredentialForm } from '../../../hooks/useCredentialForm';

/** Sends the password, and with `requiresCode` a code, to `mutation`. It is open while mounted. */
export default function ReauthenticationSheet({
  title,
  message,
  submitLabel,
  requiresCode = false,
  isDestructive = false,
  mutation,
  onSuccess,
  onClose,
}) {
  const { t } = useTranslation('security');
  const form = useCredentialForm({
    defaultValues: requiresCode ? { password: '', code: '' } : { password: '' },
    mutation,
    onSuccess(result) {
      closeSheet();
      onSuccess(result);
    },
  });

  function closeSheet() {
    mutation.reset();
    onClose();
  }

  return (
    <BottomSheet
      isOpen
      // Closing during the request would lose recovery codes that the server returns only once.
      onClose={mutation.isPending ? noop : closeSheet}
      title={title}
      closeLabel={t('common:actions.cancel')}
    >
      <Text color="secondaryText">{message}</Text>
      <CurrentPasswordField form={form} nextFieldName={requiresCode ? 'code' : undefined} />
      {requiresCode && (
        <TextCodeField form={form} label={t('twoFactor.codeLabel')} autoComplete="one-time-code" />
      )}
      <FormSubmit form={form} variant={isDestructive ? 'danger' : 'primary'} label={submitLabel} />
    </BottomSheet>
  );
}
