import { StyleSheet } from 'react-native';

import FieldLabel from './FieldLabel';

export default function SectionLabel({ style, children }) {
  return (
    <FieldLabel role="heading" aria-level={2} style={[styles.label, style]}>
      {children}
    </FieldLabel>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 6 },
});
