import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/tokens';
import { useStyles } from '../context/ThemeProvider';
import { useFormatters } from '../hooks/useFormatters';
import Text from './Text';

const MAX_DISPLAYED_COUNT = 99;

export default function Badge({ count, style }) {
  const { formatNumber } = useFormatters();
  const styles = useStyles(createStyles);

  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" weight="bold" color="onAccent" maxFontSizeMultiplier={1.3}>
        {count > MAX_DISPLAYED_COUNT
          ? `${formatNumber(MAX_DISPLAYED_COUNT)}+`
          : formatNumber(count)}
      </Text>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    badge: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: 18,
      minHeight: 18,
      paddingHorizontal: 5,
      borderRadius: RADIUS.round,
      backgroundColor: colors.accent,
    },
  });
