import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormSubmit from '../../components/auth/FormSubmit';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { RESET_RESEND_DELAY_SECONDS } from '../../constants/auth';
import { useCountdown } from '../../hooks/useCountdown';
import { useCredentialForm } from '../../hooks/useCredentialForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useRequestPasswordReset } from '../../hooks/useSignIn';
import { isolateLtr } from '../../utils/bidi';
import EmailField from './EmailField';

export default function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const { formatCountdown } = useFormatters();
  const [recipient, setRecipient] = useState(null);
  const resendDelay = useCountdown();
  const form = useCredentialForm({
    defaultValues: { email: route.params.email },
    mutation: useRequestPasswordReset(),
    onSuccess(_result, { email }) {
      setRecipient(email.trim());
      resendDelay.start(RESET_RESEND_DELAY_SECONDS);
    },
  });
  // A corrected address can be submitted at once.
  const isSent = useWatch({ control: form.control, name: 'email' }).trim() === recipient;
  const isResendDelayed = isSent && resendDelay.isRunning;

  return (
    <Screen
      variant="hero"
      title={t('reset.title')}
      subtitle={t('reset.subtitle')}
      footer={<Button variant="link" label={t('backToSignIn')} onPress={navigation.goBack} />}
    >
      <EmailField
        form={form}
        enterKeyHint="send"
        onSubmitEditing={isResendDelayed ? undefined : form.submit}
      />
      {isSent && (
        <Notice
          variant="success"
          title={t('reset.sentTitle')}
          message={t('reset.sentMessage', { email: isolateLtr(recipient) })}
        />
      )}
      <FormSubmit
        form={form}
        variant={isSent ? 'secondary' : 'primary'}
        label={isSent ? t('reset.resend') : t('reset.submit')}
        isDisabled={isResendDelayed}
      />
      {isResendDelayed && (
        <Text variant="secondary" color="secondaryText" align="center">
          {t('reset.resendIn', { time: formatCountdown(resendDelay.remainingMs) })}
        </Text>
      )}
    </Screen>
  );
}
