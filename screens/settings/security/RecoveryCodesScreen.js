import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import FormBody from '../../../components/FormBody';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import { SPACING } from '../../../constants/tokens';
import { useBackButton } from '../../../hooks/useBackButton';
import CopyButton from './CopyButton';
import SecretText from './SecretText';

export default function RecoveryCodesScreen({ navigation, route }) {
  const { t } = useTranslation('security');
  const codeLines = route.params.recoveryCodes.join('\n');

  // The route's `gestureEnabled` option does not apply to Android's back gesture.
  useBackButton(() => navigation.isFocused());

  return (
    <Screen
      title={t('recoveryCodes.title')}
      subtitle={t('recoveryCodes.subtitle')}
      hasBackButton={false}
    >
      <FormBody footer={<Button label={t('recoveryCodes.saved')} onPress={navigation.goBack} />}>
        <Notice
          variant="warning"
          icon="key"
          title={t('recoveryCodes.saveTitle')}
          message={t('recoveryCodes.saveMessage')}
        />
        <Card style={styles.card}>
          <SecretText>{codeLines}</SecretText>
          <CopyButton
            text={codeLines}
            label={t('recoveryCodes.copy')}
            successMessage={t('recoveryCodes.copied')}
          />
        </Card>
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
