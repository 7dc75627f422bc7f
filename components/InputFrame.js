import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/tokens';
import { useStyles } from '../context/ThemeProvider';

/** The border of a form control, with its focused, invalid and disabled appearance. */
export default function InputFrame({ isFocused, isInvalid, isDisabled, style, children }) {
  const styles = useStyles(createStyles);

  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      columnGap: SPACING.cardGap,
      minHeight: 52,
      paddingHorizontal: SPACING.cardPadding,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      borderRadius: RADIUS.button,
      backgroundColor: colors.surface,
    },
    focused: {
      borderColor: colors.link,
      outlineColor: colors.link,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    invalid: { borderColor: colors.danger, outlineColor: colors.danger },
    disabled: { borderColor: colors.border, backgroundColor: colors.mutedSurface },
  });
