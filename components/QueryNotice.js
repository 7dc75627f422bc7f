import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../hooks/useIsOffline';
import { getErrorMessage } from '../i18n/errorMessage';
import Notice from './Notice';
import OfflineNotice from './OfflineNotice';

/** Says why the cached data of `query` may be out of date. Renders nothing if it is current or absent. */
export default function QueryNotice({ query, offlineMessageKey, style }) {
  const { t } = useTranslation('common');
  const isOffline = useIsOffline();

  if (query.data === undefined) {
    return null;
  }
  if (isOffline) {
    return (
      <OfflineNotice updatedAt={query.dataUpdatedAt} messageKey={offlineMessageKey} style={style} />
    );
  }
  if (query.isRefetchError) {
    return (
      <Notice
        isInline
        variant="error"
        message={getErrorMessage(query.error)}
        action={{ label: t('actions.retry'), onPress: query.refetch }}
        style={style}
      />
    );
  }
  return null;
}
