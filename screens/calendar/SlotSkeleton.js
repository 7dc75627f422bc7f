import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';

import Skeleton from '../../components/Skeleton';
import SkeletonList from '../../components/SkeletonList';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/tokens';

export default function SlotSkeleton() {
  return (
    <SkeletonList>
      <View style={styles.row}>
        {times(3, (index) => (
          <Skeleton key={index} width="31.5%" height={MIN_TOUCH_SIZE} radius={RADIUS.control} />
        ))}
      </View>
    </SkeletonList>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
