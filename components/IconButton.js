import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../constants/tokens';
import { useStyles, useTheme } from '../context/ThemeProvider';
import { useGuardedPress } from '../hooks/useGuardedPress';
import Badge from './Badge';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = {
  plain: 'secondaryText',
  muted: 'text',
  header: 'onHeader',
  accent: 'onAccent',
};

export default function IconButton({
  icon,
  iconSize = 22,
  label,
  onPress,
  variant = 'plain',
  badgeCount,
  isLoading = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const handlePress = useGuardedPress(onPress, isLoading);
  const color = ICON_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={handlePress}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={iconSize} color={color} />
      )}
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      borderRadius: RADIUS.round,
    },
    muted: { backgroundColor: colors.controlFill },
    header: { backgroundColor: colors.headerControl },
    accent: { backgroundColor: colors.accent },
    badge: { position: 'absolute', top: -2, end: -2 },
  });
