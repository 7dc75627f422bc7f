import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/tokens';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import Card from './Card';
import Skeleton from './Skeleton';

/** With `hasChips`, it has the shape of a TicketRow. */
export default function SkeletonCard({ hasChips = false }) {
  const hasAvatar = !useIsNarrowWindow() || !hasChips;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {hasAvatar && <Skeleton width={40} height={40} radius={RADIUS.round} />}
        <View style={styles.lines}>
          <Skeleton width="76%" height={13} />
          <Skeleton width="46%" />
        </View>
      </View>
      {hasChips && (
        <View style={styles.chips}>
          <Skeleton width={56} height={24} />
          <Skeleton width={68} height={24} />
          <Skeleton width={60} height={24} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.cardGap },
  lines: { flex: 1, gap: SPACING.sm },
  chips: { flexDirection: 'row', gap: 4 },
});
