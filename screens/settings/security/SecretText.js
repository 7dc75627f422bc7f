import { Platform, StyleSheet } from 'react-native';

import Text from '../../../components/Text';

/** Lines of a key or of codes, in a monospaced font so that their groups align. */
export default function SecretText({ children }) {
  return (
    <Text align="center" direction="ltr" style={styles.secret}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  secret: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 16,
    lineHeight: 28,
    letterSpacing: 1,
  },
});
