import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput } from 'react-native';

import { SPACING } from '../constants/tokens';

// Leaves room for the label above the focused input.
const INPUT_TOP_OFFSET = 36;

/** A sheet shrinks above the keyboard, and iOS does not scroll its focused input back into view. */
export default function SheetBody({ hasFooter, children }) {
  const scrollViewRef = useRef(null);

  useEffect(() => {
    function scrollToFocusedInput() {
      const scrollView = scrollViewRef.current;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollView.getInnerViewRef(),
        (_x, y) => scrollView.scrollTo({ y: Math.max(y - INPUT_TOP_OFFSET, 0) }),
      );
    }

    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, hasFooter && styles.contentAboveFooter]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.screen, paddingTop: SPACING.xs },
  contentAboveFooter: { paddingBottom: SPACING.xs },
});
