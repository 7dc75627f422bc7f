import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSessions } from '../../../hooks/useSessions';
import BiometricLockRow from './BiometricLockRow';

export default function SecurityRowGroup() {
  const { t } = useTranslation('security');
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const { data: user } = useCurrentUser();
  const { data: sessions } = useSessions();

  return (
    <RowGroup>
      <BiometricLockRow />
      <Row
        icon="shield-checkmark-outline"
        tone="green"
        title={t('twoFactor.title')}
        value={user && (user.mfaEnabled ? t('twoFactor.on') : t('twoFactor.off'))}
        onPress={() => navigation.navigate('TwoFactor')}
      />
      <Row
        icon="key-outline"
        tone="green"
        title={t('password.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <Row
        icon="phone-portrait-outline"
        tone="green"
        title={t('sessions.title')}
        value={sessions && formatNumber(sessions.length)}
        onPress={() => navigation.navigate('Sessions')}
      />
    </RowGroup>
  );
}
