import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { SPACING } from '../../constants/tokens';
import { useSignOutWarning } from '../../hooks/useSignOutWarning';
import { endSession } from '../../store/sessionStore';

/** Confirms inline, because the lock screen covers every sheet. */
export default function LockSignOut() {
  const { t } = useTranslation('security');
  const warning = useSignOutWarning();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View style={styles.signOut}>
      {isConfirming && (
        <>
          <Notice variant="warning" message={warning} />
          <Button
            variant="danger"
            label={t('signOut.action')}
            onPress={() => endSession('signed_out')}
          />
        </>
      )}
      <Button
        variant="link"
        label={isConfirming ? t('common:actions.cancel') : t('signOut.action')}
        onPress={() => setIsConfirming(!isConfirming)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  signOut: { gap: SPACING.sm },
});
