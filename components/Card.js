import { Pressable, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/tokens';
import { useStyles } from '../context/ThemeProvider';

export default function Card({ onPress, style, ...viewProps }) {
  const styles = useStyles(createStyles);

  if (!onPress) {
    return <View style={[styles.card, style]} {...viewProps} />;
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.card, style, pressed && styles.pressed]}
      {...viewProps}
    />
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    card: {
      padding: SPACING.cardPadding,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    pressed: { backgroundColor: colors.mutedSurface },
  });
