import { StyleSheet } from 'react-native';

import Text from './Text';

export default function FieldLabel({ style, ...textProps }) {
  return (
    <Text
      variant="secondary"
      weight="semibold"
      color="secondaryText"
      style={[styles.label, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  label: { marginHorizontal: 2 },
});
