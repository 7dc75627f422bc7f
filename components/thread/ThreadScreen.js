import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { useStyles } from '../../context/ThemeProvider';
import { useBottomInset } from '../../hooks/useBottomInset';
import Screen from '../Screen';

/** A Screen that ends above the keyboard, and hides `headerContent` while it is open to leave room for messages. */
export default function ThreadScreen({ headerContent, ...screenProps }) {
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();
  const { isVisible: isKeyboardVisible } = useKeyboardState();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.container}
    >
      <Screen headerContent={!isKeyboardVisible && headerContent} {...screenProps} />
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    container: { flex: 1, backgroundColor: colors.surface },
  });
