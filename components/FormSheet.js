import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BottomSheet from './BottomSheet';
import DiscardChangesSheet from './DiscardChangesSheet';

/** A BottomSheet that asks before it closes while `isDirty`. */
export default function FormSheet({ isOpen, isDirty, onClose, ...sheetProps }) {
  const { t } = useTranslation('common');
  const [isConfirming, setIsConfirming] = useState(false);

  function discardChanges() {
    setIsConfirming(false);
    onClose();
  }

  return (
    <>
      <BottomSheet
        isOpen={isOpen}
        closeLabel={t('actions.cancel')}
        onClose={isDirty ? () => setIsConfirming(true) : onClose}
        {...sheetProps}
      />
      <DiscardChangesSheet
        isOpen={isOpen && isConfirming}
        onClose={() => setIsConfirming(false)}
        onDiscard={discardChanges}
      />
    </>
  );
}
