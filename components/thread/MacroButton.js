import { useTranslation } from 'react-i18next';

import IconButton from '../IconButton';

export default function MacroButton(buttonProps) {
  const { t } = useTranslation('ticket');

  return <IconButton icon="flash-outline" label={t('macros.title')} {...buttonProps} />;
}
