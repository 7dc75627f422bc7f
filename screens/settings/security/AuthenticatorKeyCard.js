import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QRCode } from 'react-qr-code';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { RADIUS, SPACING } from '../../../constants/tokens';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import CopyButton from './CopyButton';
import SecretText from './SecretText';

const QR_CODE_SIZE = 132;

export default function AuthenticatorKeyCard({ secret, otpauthUrl }) {
  const { t } = useTranslation('security');
  const openUrl = useOpenUrl();

  return (
    <Card style={styles.card}>
      <Button
        icon="open-outline"
        label={t('setup.openAuthenticator')}
        onPress={() => openUrl(otpauthUrl, t('setup.noAuthenticator'))}
      />
      <Text variant="secondary" color="secondaryText" align="center">
        {t('setup.alternatives')}
      </Text>
      <View accessible role="img" aria-label={t('setup.qrCode')} style={styles.qrCode}>
        <QRCode value={otpauthUrl} size={QR_CODE_SIZE} />
      </View>
      <SecretText>{formatSecret(secret)}</SecretText>
      <CopyButton
        size="small"
        text={secret}
        label={t('setup.copyKey')}
        successMessage={t('setup.keyCopied')}
      />
    </Card>
  );
}

/** Splits `secret` into lines of four groups of four characters. */
function formatSecret(secret) {
  return secret
    .match(/.{1,16}/g)
    .map((line) => line.match(/.{1,4}/g).join(' '))
    .join('\n');
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  // Scanners need a white margin in both themes.
  qrCode: {
    alignSelf: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: 'white',
  },
});
