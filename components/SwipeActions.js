import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { MAX_COMPACT_FONT_SCALE, RADIUS, SPACING } from '../constants/tokens';
import { useTheme } from '../context/ThemeProvider';
import { useSwipeReveal } from '../hooks/useSwipeReveal';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const ACTION_WIDTH = 84;

/**
 * Reveals `actions` at the end of a row. The row must also offer them as accessibility actions.
 * ReanimatedSwipeable cannot be mirrored: its empty right panel covers the left actions and takes their taps.
 *
 * @param {object} props
 * @param {{name: string, label: string, icon: string, tone: string, onPress: () => void}[]} props.actions
 * @param {(isOpen: boolean) => import('react').ReactNode} props.children
 */
export default function SwipeActions({ actions, children }) {
  const { tones } = useTheme();
  const { isOpen, gesture, rowStyle, closeRow } = useSwipeReveal(
    actions.length * (ACTION_WIDTH + SPACING.sm),
  );

  function runAction(action) {
    closeRow();
    action.onPress();
  }

  return (
    <View>
      {isOpen && (
        <View style={[StyleSheet.absoluteFill, styles.actions]}>
          {actions.map((action) => (
            <Touchable
              key={action.name}
              onPress={() => runAction(action)}
              style={[styles.action, { backgroundColor: tones[action.tone].background }]}
            >
              <Icon name={action.icon} size={22} tone={action.tone} />
              <Text
                variant="chip"
                tone={action.tone}
                align="center"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {action.label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>
          {children(isOpen)}
          {isOpen && (
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={closeRow}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    width: ACTION_WIDTH,
    borderRadius: RADIUS.card,
  },
});
