import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/tokens';
import Icon from './Icon';
import Text from './Text';

export default function FieldError({ message }) {
  if (!message) {
    return null;
  }
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text
        role="alert"
        aria-live="polite"
        variant="secondary"
        color="danger"
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: SPACING.xs },
  message: { flex: 1 },
});
