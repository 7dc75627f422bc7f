import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useDisableTwoFactor, useRegenerateRecoveryCodes } from '../../../hooks/useTwoFactor';
import { showSuccessToast } from '../../../utils/toast';
import ReauthenticationSheet from './ReauthenticationSheet';

const LOW_RECOVERY_CODE_COUNT = 3;

export default function TwoFactorOptions({ recoveryCodeCount }) {
  const { t } = useTranslation('security');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const regeneration = useRegenerateRecoveryCodes();
  const deactivation = useDisableTwoFactor();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  return (
    <>
      {recoveryCodeCount <= LOW_RECOVERY_CODE_COUNT && (
        <Notice variant="warning" message={t('recoveryCodes.lowWarning')} />
      )}
      <RowGroup>
        <Row
          icon="shield-checkmark-outline"
          tone="green"
          title={t('twoFactor.authenticator')}
          subtitle={t('twoFactor.onMessage')}
          trailing={<Chip tone="green" label={t('twoFactor.on')} />}
        />
        <Row
          icon="key-outline"
          title={t('recoveryCodes.regenerate')}
          subtitle={t('recoveryCodes.remaining', { count: recoveryCodeCount })}
          isDisabled={isOffline}
          onPress={() => setOpenSheetName('regenerate')}
        />
      </RowGroup>
      <RowGroup>
        <Row
          isDestructive
          icon="close-circle-outline"
          title={t('twoFactor.disable')}
          isDisabled={isOffline}
          onPress={() => setOpenSheetName('disable')}
        />
      </RowGroup>
      {openSheetName === 'regenerate' && (
        <ReauthenticationSheet
          requiresCode
          title={t('recoveryCodes.regenerate')}
          message={t('recoveryCodes.regenerateMessage')}
          submitLabel={t('recoveryCodes.regenerateSubmit')}
          mutation={regeneration}
          onSuccess={(result) => navigation.navigate('RecoveryCodes', result)}
          onClose={closeSheet}
        />
      )}
      {openSheetName === 'disable' && (
        <ReauthenticationSheet
          requiresCode
          isDestructive
          title={t('twoFactor.disable')}
          message={t('twoFactor.disableMessage')}
          submitLabel={t('twoFactor.disableSubmit')}
          mutation={deactivation}
          onSuccess={() => showSuccessToast(t('twoFactor.disabled'))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
