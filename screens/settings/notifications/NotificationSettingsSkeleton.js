import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Skeleton from '../../../components/Skeleton';
import SkeletonList from '../../../components/SkeletonList';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/tokens';

const TOGGLE_LABEL_WIDTHS = ['85%', '62%', '74%', '56%', '64%'];

export default function NotificationSettingsSkeleton() {
  return (
    <SkeletonList count={1}>
      <Card style={styles.card}>
        <SwitchRowSkeleton labelWidth="55%" />
        <Skeleton height={64} radius={RADIUS.control} />
        <Skeleton height={14} />
        <Skeleton height={MIN_TOUCH_SIZE} radius={RADIUS.control} />
      </Card>
      <Card style={styles.card}>
        {TOGGLE_LABEL_WIDTHS.map((labelWidth) => (
          <SwitchRowSkeleton key={labelWidth} labelWidth={labelWidth} />
        ))}
      </Card>
    </SkeletonList>
  );
}

function SwitchRowSkeleton({ labelWidth }) {
  return (
    <View style={styles.row}>
      <Skeleton width={34} height={34} />
      <View style={styles.label}>
        <Skeleton width={labelWidth} />
      </View>
      <Skeleton width={48} height={28} radius={RADIUS.round} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
