import { useTranslation } from 'react-i18next';

import ConfirmSheet from './ConfirmSheet';

export default function DiscardChangesSheet({ isOpen, onClose, onDiscard }) {
  const { t } = useTranslation('common');

  return (
    <ConfirmSheet
      isDestructive
      isOpen={isOpen}
      onClose={onClose}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={onDiscard}
    />
  );
}
