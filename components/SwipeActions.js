import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RADIUS, SPACING } from '../constants/tokens';
import { useTheme } from '../context/ThemeProvider';
import { useLayoutDirection } from '../hooks/useLayoutDirection';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

let openRowRef = null;

function closeOtherRow(rowRef) {
  if (openRowRef !== rowRef) {
    openRowRef?.current?.close();
    openRowRef = rowRef;
  }
}

/**
 * Reveals `actions` at the end of a row. The row must also offer them as accessibility actions.
 *
 * @param {object} props
 * @param {{name: string, label: string, icon: string, tone: string, onPress: () => void}[]} props.actions
 */
export default function SwipeActions({ actions, isOpen, onOpenChange, children }) {
  const { tones } = useTheme();
  const { isRTL } = useLayoutDirection();
  const rowRef = useRef(null);

  function handleOpenStart() {
    closeOtherRow(rowRef);
    onOpenChange(true);
  }

  function renderActions() {
    return (
      <View aria-hidden={!isOpen} style={styles.actions}>
        {actions.map(({ name, label, icon, tone, onPress }) => (
          <Touchable
            key={name}
            tabIndex={isOpen ? 0 : -1}
            onPress={() => {
              rowRef.current.close();
              onPress();
            }}
            style={[styles.action, { backgroundColor: tones[tone].background }]}
          >
            <Icon name={icon} size={22} tone={tone} />
            <Text variant="chip" tone={tone} align="center">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={rowRef}
      enabled={isOpen || actions.length > 0}
      overshootFriction={8}
      renderLeftActions={isRTL ? renderActions : undefined}
      renderRightActions={isRTL ? undefined : renderActions}
      onSwipeableOpenStartDrag={handleOpenStart}
      onSwipeableClose={() => onOpenChange(false)}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // The default would clip the card's shadow.
  container: { overflow: 'visible' },
  actions: { flexDirection: 'row' },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: 76,
    marginStart: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
