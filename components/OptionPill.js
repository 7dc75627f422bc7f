import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/tokens';
import { useStyles } from '../context/ThemeProvider';
import Text from './Text';
import Touchable from './Touchable';

export default function OptionPill({
  label,
  caption,
  isSelected,
  role = 'radio',
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.pill, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {caption ? (
        <>
          <Text variant="chip" weight="regular" color={color}>
            {caption}
          </Text>
          <Text variant="heading" color={color}>
            {label}
          </Text>
        </>
      ) : (
        <Text weight="semibold" color={color} align="center" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    pill: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: MIN_TOUCH_SIZE,
      padding: SPACING.sm,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { fontSize: 14 },
  });
