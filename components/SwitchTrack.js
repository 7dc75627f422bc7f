import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS, TRANSITION_DURATION_MS } from '../constants/tokens';
import { useStyles } from '../context/ThemeProvider';
import { useLayoutDirection } from '../hooks/useLayoutDirection';

const THUMB_SIZE = 26;
const THUMB_OFFSET = 18;
const TRACK_PADDING = 2;

/** Draws a switch. SwitchRow supplies the touch target and the accessibility state. */
export default function SwitchTrack({ isOn }) {
  const styles = useStyles(createStyles);
  const { isRTL } = useLayoutDirection();
  const onOffset = isRTL ? -THUMB_OFFSET : THUMB_OFFSET;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? onOffset : 0, { duration: TRANSITION_DURATION_MS }) },
    ],
  }));

  return (
    <View style={[styles.track, isOn && styles.onTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_OFFSET + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: RADIUS.round,
      backgroundColor: colors.inputBorder,
    },
    onTrack: { backgroundColor: colors.switchOn },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: RADIUS.round,
      backgroundColor: colors.switchThumb,
      boxShadow: shadows.card,
    },
  });
