import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import CodeForm from '../../components/auth/CodeForm';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { useAnswerChallenge } from '../../hooks/useSignIn';
import RecoveryCodeForm from './RecoveryCodeForm';

const CHALLENGE_END_CODES = ['challenge_expired', 'mfa_blocked'];

/** The second step of a sign-in with two-factor on. */
export default function ChallengeScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const [usesRecoveryCode, setUsesRecoveryCode] = useState(false);
  const mutation = useAnswerChallenge(route.params);
  const errorCode = mutation.error?.code;

  useEffect(() => {
    if (CHALLENGE_END_CODES.includes(errorCode)) {
      navigation.popTo('SignIn', { reason: errorCode });
    }
  }, [errorCode, navigation]);

  return (
    <Screen
      variant="hero"
      title={usesRecoveryCode ? t('recovery.title') : t('code.title')}
      subtitle={usesRecoveryCode ? t('recovery.subtitle') : t('code.subtitle')}
      footer={<Button variant="link" label={t('backToSignIn')} onPress={navigation.goBack} />}
    >
      {usesRecoveryCode ? (
        <RecoveryCodeForm mutation={mutation} />
      ) : (
        <CodeForm autoFocus mutation={mutation} submitLabel={t('code.submit')} />
      )}
      <Button
        variant="link"
        label={usesRecoveryCode ? t('recovery.useAuthenticator') : t('code.useRecoveryCode')}
        isDisabled={mutation.lockout.isRunning || mutation.isPending}
        onPress={() => {
          mutation.reset();
          setUsesRecoveryCode(!usesRecoveryCode);
        }}
      />
    </Screen>
  );
}
