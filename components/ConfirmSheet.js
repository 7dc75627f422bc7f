import { useTranslation } from 'react-i18next';

import BottomSheet from './BottomSheet';
import Button from './Button';
import Text from './Text';

export default function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  children,
}) {
  const { t } = useTranslation('common');

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      hasCloseButton={false}
      footer={
        <>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={onClose}
          />
        </>
      }
    >
      <Text color="secondaryText">{message}</Text>
      {children}
    </BottomSheet>
  );
}
