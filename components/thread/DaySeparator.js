import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import Text from '../Text';

export default function DaySeparator({ date }) {
  const { formatDay } = useFormatters();
  // Re-renders, so that "Today" becomes "Yesterday" in a thread that stays open.
  useNow();

  return (
    <Text
      variant="secondary"
      weight="medium"
      color="secondaryText"
      align="center"
      style={styles.label}
    >
      {formatDay(date)}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.xs },
});
