import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING, TRANSITION_DURATION_MS } from '../constants/tokens';
import { useStyles } from '../context/ThemeProvider';

const DRAG_ACTIVATION_DISTANCE = 8;
const DRAG_CLOSE_DISTANCE = 90;
const DRAG_CLOSE_VELOCITY = 900;

/** The backdrop, surface and dismissal of a sheet. Reanimated skips the transitions under Reduce Motion. */
export default function SheetFrame({ label, header, isTall, onClose, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > DRAG_CLOSE_DISTANCE || velocityY > DRAG_CLOSE_VELOCITY) {
        onClose();
      }
    });

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  // Subscribes once: Android calls the newest listener first, which must be the top sheet's.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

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
        entering={SlideInDown.duration(TRANSITION_DURATION_MS)}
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
            dragStyle,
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
