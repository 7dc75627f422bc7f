import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../../constants/tokens';
import { useStyles } from '../../../context/ThemeProvider';

/** `progress` is between 0 and 1. */
export default function UploadProgress({ label, progress }) {
  const styles = useStyles(createStyles);
  const percentage = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: { marginVertical: 6, borderRadius: RADIUS.round, backgroundColor: colors.inputBorder },
    fill: { minWidth: 6, height: 4, borderRadius: RADIUS.round, backgroundColor: colors.link },
  });
