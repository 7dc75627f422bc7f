import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/tokens';
import Skeleton from '../Skeleton';
import SkeletonList from '../SkeletonList';

export default function ThreadSkeleton({ count = 2 }) {
  return (
    <SkeletonList count={count}>
      <Skeleton width="78%" height={84} radius={RADIUS.card} />
      <Skeleton width={96} height={10} />
      <Skeleton width="64%" height={60} radius={RADIUS.card} style={styles.outgoing} />
      <Skeleton width={96} height={10} style={styles.outgoing} />
    </SkeletonList>
  );
}

const styles = StyleSheet.create({
  outgoing: { alignSelf: 'flex-end' },
});
