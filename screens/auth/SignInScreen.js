import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import appConfig from '../../app.json';
import CurrentPasswordField from '../../components/auth/CurrentPasswordField';
import FormSubmit from '../../components/auth/FormSubmit';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { SPACING } from '../../constants/tokens';
import { useCredentialForm } from '../../hooks/useCredentialForm';
import { useSignIn } from '../../hooks/useSignIn';
import { useSessionStore } from '../../store/sessionStore';
import EmailField from './EmailField';
import ServerAddressForm from './ServerAddressForm';
import SignInFooter from './SignInFooter';
import SignInReasonNotice from './SignInReasonNotice';

export default function SignInScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const endReason = useSessionStore((state) => state.endReason);
  const form = useCredentialForm({
    defaultValues: { email: '', password: '' },
    mutation: useSignIn(),
    onSuccess({ challengeToken, retryAfterSeconds }) {
      if (challengeToken) {
        navigation.setParams({ reason: undefined });
        navigation.navigate('Challenge', { challengeToken, retryAfterSeconds });
      }
    },
  });

  return (
    <Screen
      variant="hero"
      title={appConfig.expo.name}
      subtitle={serverUrl ? t('signIn.tagline') : t('server.firstRun')}
      footer={<SignInFooter serverUrl={serverUrl} />}
    >
      <SignInReasonNotice reason={route.params?.reason ?? endReason} />
      {serverUrl ? (
        <>
          <EmailField
            form={form}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <CurrentPasswordField form={form} />
          <Button
            variant="link"
            label={t('signIn.forgotPassword')}
            onPress={() =>
              navigation.navigate('ForgotPassword', { email: form.getValues('email') })
            }
            style={styles.forgotPassword}
          />
          <FormSubmit form={form} label={t('signIn.submit')} />
        </>
      ) : (
        <ServerAddressForm serverUrl={serverUrl} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -SPACING.cardGap },
});
