import { StyleSheet, View } from 'react-native';

import { useStyles } from '../context/ThemeProvider';

export default function Divider({ style }) {
  const styles = useStyles(createStyles);

  return <View style={[styles.divider, style]} />;
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    divider: { height: 1, backgroundColor: colors.border },
  });
