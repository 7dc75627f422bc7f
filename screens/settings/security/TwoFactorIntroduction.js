import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useStartTwoFactorEnrollment } from '../../../hooks/useTwoFactor';
import ReauthenticationSheet from './ReauthenticationSheet';

export default function TwoFactorIntroduction() {
  const { t } = useTranslation('security');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const enrollment = useStartTwoFactorEnrollment();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <EmptyState
        icon="shield-outline"
        title={t('twoFactor.offTitle')}
        message={t('twoFactor.offMessage')}
      />
      <Button
        label={t('twoFactor.enable')}
        isDisabled={isOffline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReauthenticationSheet
          title={t('twoFactor.confirmTitle')}
          message={t('twoFactor.confirmMessage')}
          submitLabel={t('twoFactor.continue')}
          mutation={enrollment}
          onSuccess={(result) => navigation.navigate('TwoFactorSetup', result)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
