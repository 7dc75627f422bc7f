import { View } from 'react-native';

import { RADIUS } from '../constants/tokens';
import { useTheme } from '../context/ThemeProvider';

export default function Skeleton({ width = '100%', height = 12, radius = RADIUS.chip, style }) {
  const { colors } = useTheme();

  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.controlFill }, style]}
    />
  );
}
