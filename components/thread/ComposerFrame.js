import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useStyles } from '../../context/ThemeProvider';
import { useBottomInset } from '../../hooks/useBottomInset';

/** The bar under a thread. */
export default function ComposerFrame({ isNote = false, style, children }) {
  const styles = useStyles(createStyles);
  const paddingBottom = useBottomInset() + SPACING.sm;

  return (
    <View testID="composer" style={[styles.frame, isNote && styles.note, { paddingBottom }, style]}>
      {children}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    frame: {
      paddingTop: SPACING.sm,
      paddingHorizontal: SPACING.screen,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    note: { borderTopColor: colors.noteBorder, backgroundColor: colors.note },
  });
