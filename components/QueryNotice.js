import { useIsOffline } from '../hooks/useIsOffline';
import ErrorNotice from './ErrorNotice';
import OfflineNotice from './OfflineNotice';

/** Says why the cached data of `query` may be out of date. Renders nothing if it is current or absent. */
export default function QueryNotice({ query, offlineMessageKey, style }) {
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
    return <ErrorNotice error={query.error} onRetry={query.refetch} style={style} />;
  }
  return null;
}
