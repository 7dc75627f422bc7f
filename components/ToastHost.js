import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { RADIUS, SPACING } from '../constants/tokens';
import { useStyles, useTheme } from '../context/ThemeProvider';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

// Under the title bar, so that Back stays reachable and Undo does not cover a header button.
const TOP_OFFSET = 63;

const TOAST_CONFIG = {
  success: (toast) => <ToastCard toast={toast} icon="checkmark-circle" tone="green" />,
  error: (toast) => <ToastCard toast={toast} icon="alert-circle" tone="red" />,
  info: (toast) => <ToastCard toast={toast} icon="information-circle" tone="blue" />,
};

export default function ToastHost() {
  const insets = useSafeAreaInsets();

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_OFFSET} />;
}

function ToastCard({ toast, icon, tone }) {
  const { tones } = useTheme();
  const styles = useStyles(createStyles);

  // The library only moves a hidden toast off screen, where a screen reader would still find it.
  if (!toast.isVisible) {
    return null;
  }

  const { action } = toast.props;

  function runAction() {
    toast.hide();
    action.onPress();
  }

  return (
    <View role="alert" style={[styles.card, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} size={22} tone={tone} />
      <Text weight="medium" style={styles.message}>
        {toast.text1}
      </Text>
      {action && <Button variant="link" label={action.label} onPress={runAction} />}
    </View>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'stretch',
      gap: SPACING.md,
      minHeight: 56,
      marginHorizontal: SPACING.screen,
      paddingHorizontal: SPACING.cardPadding,
      borderWidth: 1,
      borderColor: colors.raisedBorder,
      borderRadius: RADIUS.card,
      boxShadow: shadows.raised,
    },
    message: { flex: 1, paddingVertical: SPACING.sm },
  });
