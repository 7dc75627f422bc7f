import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Skeleton from '../../components/Skeleton';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/tokens';

export default function BookingSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton width="45%" height={18} />
      <View style={styles.customer}>
        <Skeleton width={40} height={40} radius={RADIUS.round} />
        <Skeleton width="40%" height={13} />
      </View>
      <Skeleton width="60%" />
      <Skeleton width="100%" height={MIN_TOUCH_SIZE} radius={RADIUS.control} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  customer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.cardGap },
});
