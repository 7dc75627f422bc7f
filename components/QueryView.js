import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/tokens';
import ErrorState from './ErrorState';
import QueryNotice from './QueryNotice';
import ScrollBody from './ScrollBody';
import SkeletonList from './SkeletonList';

/** Renders `children(query.data)`, or the loading, error or offline state of `query`. */
export default function QueryView({
  query,
  skeleton = <SkeletonList count={3} />,
  offlineMessageKey,
  children,
}) {
  if (query.data === undefined) {
    return (
      <ScrollBody>
        {query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton}
      </ScrollBody>
    );
  }

  return (
    <>
      <QueryNotice query={query} offlineMessageKey={offlineMessageKey} style={styles.notice} />
      {children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { margin: SPACING.screen, marginBottom: SPACING.sm },
});
