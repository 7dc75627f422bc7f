import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../constants/tokens';
import { useStyles, useTheme } from '../context/ThemeProvider';
import { useGuardedPress } from '../hooks/useGuardedPress';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  accent: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  link: 'link',
  header: 'onHeader',
  disabled: 'secondaryText',
};

// Disabled, these variants turn neutral instead of fading, so that the label stays readable.
const SOLID_VARIANTS = ['primary', 'accent'];

export default function Button({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'link' || variant === 'header' ? 'small' : 'large',
  icon,
  leading,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const handlePress = useGuardedPress(onPress, isLoading);
  const appearance = isDisabled && SOLID_VARIANTS.includes(variant) ? 'disabled' : variant;
  const color = CONTENT_COLORS[appearance];

  return (
    <Touchable
      aria-busy={isLoading}
      isDisabled={isDisabled}
      hasDisabledOpacity={appearance !== 'disabled'}
      onPress={handlePress}
      style={[styles.button, styles[size], styles[appearance], style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && (icon ? <Icon name={icon} size={18} color={color} /> : leading)}
      <Text
        weight="semibold"
        color={color}
        align="center"
        maxFontSizeMultiplier={variant === 'header' ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={size === 'large' ? styles.largeLabel : styles.smallLabel}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const createStyles = ({ colors, tones }) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      minWidth: MIN_TOUCH_SIZE,
      paddingVertical: SPACING.xs,
    },
    large: { minHeight: 52, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.button },
    small: {
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.control,
    },
    primary: { backgroundColor: colors.primary },
    accent: { backgroundColor: colors.accent },
    secondary: { backgroundColor: colors.controlFill },
    disabled: { backgroundColor: colors.controlFill },
    danger: { backgroundColor: tones.red.background },
    link: { paddingHorizontal: 0 },
    header: {
      paddingHorizontal: 14,
      borderRadius: RADIUS.round,
      backgroundColor: colors.headerControl,
    },
    largeLabel: { flexShrink: 1, fontSize: 16 },
    smallLabel: { flexShrink: 1, fontSize: 14 },
  });
