import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters';
import Notice from './Notice';

/**
 * @param {object} props
 * @param {number} [props.updatedAt] When the cached content was fetched, in epoch milliseconds.
 * @param {string} [props.messageKey] A translation key with a `time` placeholder.
 */
export default function OfflineNotice({
  updatedAt,
  messageKey = 'common:offline.cachedAt',
  action,
  style,
}) {
  const { t } = useTranslation('common');
  const { formatTimestamp } = useFormatters();
  const message = updatedAt
    ? t(messageKey, { time: formatTimestamp(updatedAt) })
    : t('offline.checkConnection');

  return (
    <Notice
      isInline
      variant="warning"
      icon="cloud-offline-outline"
      title={t('offline.title')}
      message={message}
      action={action}
      style={style}
    />
  );
}
