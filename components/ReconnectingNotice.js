import { useTranslation } from 'react-i18next';

import Notice from './Notice';

export default function ReconnectingNotice({ style }) {
  const { t } = useTranslation('common');

  return (
    <Notice
      isInline
      variant="warning"
      icon="sync-outline"
      title={t('reconnecting.title')}
      message={t('reconnecting.message')}
      style={style}
    />
  );
}
