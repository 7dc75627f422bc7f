import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { useBiometricPrompt, useBiometricsAvailability } from '../../hooks/useAppLock';
import { unlockApp } from '../../store/appLockStore';
import LockSignOut from './LockSignOut';
import UnlockPasswordForm from './UnlockPasswordForm';

export default function LockScreen() {
  const { t } = useTranslation('security');
  const showBiometricPrompt = useBiometricPrompt();
  const hasBiometrics = useBiometricsAvailability() === 'available';
  const [isPasswordOffered, setIsPasswordOffered] = useState(false);

  function unlockWithBiometrics() {
    return showBiometricPrompt().then((isVerified) =>
      isVerified ? unlockApp() : setIsPasswordOffered(true),
    );
  }

  const handleLock = useEffectEvent(() => {
    Keyboard.dismiss();
    unlockWithBiometrics();
  });
  useEffect(() => handleLock(), []);

  return (
    <View role="dialog" aria-modal aria-label={t('lock.title')} style={StyleSheet.absoluteFill}>
      <Screen
        variant="hero"
        title={t('lock.title')}
        subtitle={isPasswordOffered ? t('lock.passwordSubtitle') : t('lock.subtitle')}
        footer={<LockSignOut />}
      >
        {isPasswordOffered && <UnlockPasswordForm />}
        {hasBiometrics && (
          <Button
            variant={isPasswordOffered ? 'secondary' : 'primary'}
            icon="finger-print"
            label={t('lock.useBiometrics')}
            onPress={unlockWithBiometrics}
          />
        )}
        {!isPasswordOffered && (
          <Button
            variant="link"
            label={t('lock.usePassword')}
            onPress={() => setIsPasswordOffered(true)}
          />
        )}
      </Screen>
    </View>
  );
}
