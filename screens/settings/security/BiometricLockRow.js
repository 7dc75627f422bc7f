import { useTranslation } from 'react-i18next';

import Row from '../../../components/Row';
import SwitchRow from '../../../components/SwitchRow';
import { useServices } from '../../../context/ServicesProvider';
import {
  useBiometricPrompt,
  useBiometricsAvailability,
  useIsAppLockEnabled,
} from '../../../hooks/useAppLock';
import { useCurrentUserId } from '../../../hooks/useCurrentUser';
import { disableAppLock, enableAppLock } from '../../../store/appLockStore';
import { showErrorToast, showSuccessToast } from '../../../utils/toast';

export default function BiometricLockRow() {
  const { t } = useTranslation('security');
  const { links } = useServices();
  const userId = useCurrentUserId();
  const isEnabled = useIsAppLockEnabled();
  const availability = useBiometricsAvailability();
  const showBiometricPrompt = useBiometricPrompt();
  const rowProps = { icon: 'finger-print', tone: 'green', title: t('lock.rowTitle') };

  async function changeLock(shouldEnable) {
    if (!shouldEnable) {
      disableAppLock();
    } else if (await showBiometricPrompt()) {
      enableAppLock(userId);
      showSuccessToast(t('lock.enabled'));
    } else {
      showErrorToast(t('lock.notVerified'));
    }
  }

  // A lock that is on keeps its switch after the device's biometrics are removed.
  if (!isEnabled && availability === 'no_hardware') {
    return <Row {...rowProps} titleWeight="regular" subtitle={t('lock.noHardware')} />;
  }
  if (!isEnabled && availability === 'not_enrolled') {
    return (
      <Row
        {...rowProps}
        titleWeight="regular"
        subtitle={t('lock.notEnrolled')}
        onPress={() => links.openSystemSettings()}
      />
    );
  }
  return <SwitchRow {...rowProps} value={isEnabled} onValueChange={changeLock} />;
}
