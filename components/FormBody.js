import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { SPACING } from '../constants/tokens';
import { useStyles } from '../context/ThemeProvider';
import { useBottomInset } from '../hooks/useBottomInset';

// Leaves room for the error message under the focused field.
const FIELD_KEYBOARD_OFFSET = 48;

/** Scrolls the focused field into view. `footer` stays visible above the keyboard. */
export default function FormBody({ footer, children }) {
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const safeAreaStyle = { paddingBottom: bottomInset + SPACING.md };

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && safeAreaStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, safeAreaStyle]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.screen, paddingTop: 20 },
    footer: {
      gap: SPACING.sm,
      paddingTop: SPACING.md,
      paddingHorizontal: SPACING.screen,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
