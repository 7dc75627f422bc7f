import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import { useTheme } from '../context/ThemeProvider';
import { useLayoutDirection } from '../hooks/useLayoutDirection';

const DIRECTIONAL_NAME_PATTERN =
  /(^|-)(back|forward|undo|redo|send|log-in|log-out|enter|exit|open)(-|$)/;

/** A decorative icon: the control that contains it carries the accessibility label. */
export default function Icon({ name, size = 20, color = 'secondaryText', tone, style }) {
  const { colors, tones } = useTheme();
  const { isRTL } = useLayoutDirection();

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].text : colors[color]}
      style={[isRTL && DIRECTIONAL_NAME_PATTERN.test(name) && styles.mirrored, style]}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
