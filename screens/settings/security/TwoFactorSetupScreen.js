import { useTranslation } from 'react-i18next';

import CodeForm from '../../../components/auth/CodeForm';
import FormBody from '../../../components/FormBody';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { useServices } from '../../../context/ServicesProvider';
import { useEnableTwoFactor } from '../../../hooks/useTwoFactor';
import AuthenticatorKeyCard from './AuthenticatorKeyCard';

export default function TwoFactorSetupScreen({ navigation, route }) {
  const { t } = useTranslation('security');
  const { haptics } = useServices();
  const mutation = useEnableTwoFactor();
  const { secret, otpauthUrl } = route.params;

  function showRecoveryCodes({ recoveryCodes }) {
    haptics.playSuccess();
    navigation.replace('RecoveryCodes', { recoveryCodes });
  }

  return (
    <Screen title={t('setup.title')}>
      <FormBody>
        <Text role="heading" aria-level={2} weight="semibold">
          {t('setup.addStep')}
        </Text>
        <AuthenticatorKeyCard secret={secret} otpauthUrl={otpauthUrl} />
        <Text role="heading" aria-level={2} weight="semibold">
          {t('setup.codeStep')}
        </Text>
        <CodeForm
          mutation={mutation}
          submitLabel={t('setup.submit')}
          onSuccess={showRecoveryCodes}
        />
      </FormBody>
    </Screen>
  );
}
