import { Fragment, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { SPACING } from '../constants/tokens';
import SkeletonCard from './SkeletonCard';

const PULSE_DURATION_MS = 800;

/** Repeats the placeholder in `children` `count` times, as one "Loading" element for screen readers. */
export default function SkeletonList({ count = 8, style, children = <SkeletonCard /> }) {
  const { t } = useTranslation('common');
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.list, style, pulseStyle]}
    >
      {Array.from({ length: count }, (_, index) => (
        <Fragment key={index}>{children}</Fragment>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.cardGap },
});
