import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeProvider';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'teal', size = 34 }) {
  const { tones } = useTheme();

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: tones[tone].background,
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
