import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/tokens';
import { useTheme } from '../context/ThemeProvider';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

export default function EmptyState({ icon, tone = 'teal', title, message, action, children }) {
  const { colors, tones } = useTheme();
  const iconSize = useIsShortWindow() ? 26 : 42;

  return (
    <View style={styles.state}>
      <View
        style={[styles.circle, { width: iconSize * 3, backgroundColor: tones[tone].background }]}
      >
        <View style={[styles.circle, { width: iconSize * 2, backgroundColor: colors.surface }]}>
          <Icon name={icon} size={iconSize} tone={tone} />
        </View>
      </View>
      <Text role="heading" aria-level={2} variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="secondaryText" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="link" label={action.label} onPress={action.onPress} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.lg,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    borderRadius: RADIUS.round,
  },
  title: { marginTop: SPACING.cardGap },
  message: { width: '100%', maxWidth: 300 },
});
