import { useEffect } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeOut,
  SlideOutDown,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING, TRANSITION_DURATION_MS } from '../constants/tokens';
import { useStyles } from '../context/ThemeProvider';
import { useBackButton } from '../hooks/useBackButton';

const DRAG_ACTIVATION_DISTANCE = 8;
const DRAG_CLOSE_DISTANCE = 90;
const DRAG_CLOSE_VELOCITY = 900;

/** The backdrop, surface and dismissal of a sheet. Reanimated skips the transitions under Reduce Motion. */
export default function SheetFrame({ label, header, isTall, onClose, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const offset = useSharedValue(useReducedMotion() ? 0 : windowHeight);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      offset.set(withTiming(0));
      if (translationY > DRAG_CLOSE_DISTANCE || velocityY > DRAG_CLOSE_VELOCITY) {
        onClose();
      }
    });

  // SlideInDown ends at the position of the first layout, even if the sheet's height has changed since.
  useEffect(() => {
    offset.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
  }, [offset]);

  useBackButton(() => {
    onClose();
    return true;
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + SPACING.sm }]}
    >
      <Animated.View
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={styles.backdrop}
        />
      </Animated.View>
      <Animated.View
        exiting={SlideOutDown.duration(TRANSITION_DURATION_MS)}
        style={isTall ? styles.tall : styles.fitted}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isTall ? styles.tall : styles.fitted,
            { paddingBottom: insets.bottom },
            offsetStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              {header}
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    container: { flex: 1, justifyContent: 'flex-end' },
    fitted: { flexShrink: 1 },
    tall: { flex: 1 },
    sheet: {
      borderTopStartRadius: RADIUS.panel,
      borderTopEndRadius: RADIUS.panel,
      backgroundColor: colors.surface,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginTop: SPACING.sm,
      borderRadius: RADIUS.round,
      backgroundColor: colors.inputBorder,
    },
  });
