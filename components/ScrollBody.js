import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../constants/tokens';
import { useBottomInset } from '../hooks/useBottomInset';

export default function ScrollBody({ contentContainerStyle, ...scrollViewProps }) {
  const paddingBottom = useBottomInset() + SPACING.screen;

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.cardGap, padding: SPACING.screen },
});
