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
  disabled: 'secondaryText',
};

export default function IconButton({
  icon,
  iconSize = 22,
  label,
  onPress,
  variant = 'plain',
  badgeCount,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const handlePress = useGuardedPress(onPress, isLoading);
  const appearance = isDisabled && variant === 'accent' ? 'disabled' : variant;
  const color = ICON_COLORS[appearance];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      hasDisabledOpacity={appearance !== 'disabled'}
      onPress={handlePress}
      style={[styles.button, styles[appearance], style]}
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
    disabled: { backgroundColor: colors.controlFill },
    badge: { position: 'absolute', top: -2, end: -2 },
  });
