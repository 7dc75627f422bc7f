import { View } from 'react-native';

import { useTheme } from '../context/ThemeProvider';

export default function Dot({ color = 'unread', size = 8 }) {
  const { colors } = useTheme();

  return (
    <View
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: colors[color] }}
    />
  );
}
