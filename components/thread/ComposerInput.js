import { StyleSheet } from 'react-native';

import { TYPOGRAPHY } from '../../constants/tokens';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import TextInput from '../TextInput';

const VERTICAL_PADDING = 11;
// Far above every message limit. It keeps a huge paste from making the stored drafts unreadable on Android.
const MAX_INPUT_LENGTH = 100_000;

/** An input that grows with its text. Spread `inputProps` of useComposerEditor onto it. */
export default function ComposerInput({ label, style, ...inputProps }) {
  const maxLineCount = useIsShortWindow() ? 3 : 6;
  const maxHeight = maxLineCount * TYPOGRAPHY.body.lineHeight + 2 * VERTICAL_PADDING;

  return (
    <TextInput
      multiline
      aria-label={label}
      maxLength={MAX_INPUT_LENGTH}
      style={[styles.input, { maxHeight }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingVertical: VERTICAL_PADDING },
});
