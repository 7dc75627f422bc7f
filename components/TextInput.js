import { TextInput as NativeTextInput, StyleSheet } from 'react-native';

import { FONTS, MAX_FONT_SCALE, MIN_TOUCH_SIZE, TYPOGRAPHY } from '../constants/tokens';
import { useTheme } from '../context/ThemeProvider';
import { useLayoutDirection } from '../hooks/useLayoutDirection';
import { getTextDirection } from '../utils/bidi';

/** A borderless themed input. Its text takes its own direction unless `direction` is "ltr". */
export default function TextInput({ value, direction, multiline, style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  const { direction: layoutDirection, isRTL } = useLayoutDirection();
  const writingDirection = direction ?? getTextDirection(value ?? '') ?? layoutDirection;
  // A single line stays beside its label and icon. Unlike Text, TextInput does not swap "left" and "right".
  const isRightAligned = multiline ? writingDirection === 'rtl' : isRTL;

  return (
    <NativeTextInput
      value={value}
      multiline={multiline}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.link}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[
        styles.input,
        multiline && styles.multiline,
        { color: colors.text, writingDirection, textAlign: isRightAligned ? 'right' : 'left' },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // The containing field draws the focus ring.
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: { lineHeight: TYPOGRAPHY.body.lineHeight, verticalAlign: 'top' },
});
