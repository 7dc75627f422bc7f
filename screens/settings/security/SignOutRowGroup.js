import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../../components/ConfirmSheet';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { useSignOutWarning } from '../../../hooks/useSignOutWarning';
import { endSession } from '../../../store/sessionStore';

export default function SignOutRowGroup() {
  const { t } = useTranslation('security');
  const warning = useSignOutWarning();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <RowGroup>
        <Row
          isDestructive
          icon="log-out-outline"
          title={t('signOut.action')}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('signOut.title')}
        message={warning}
        confirmLabel={t('signOut.action')}
        onConfirm={() => endSession('signed_out')}
      />
    </>
  );
}
