import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/tokens';
import { useStyles } from '../context/ThemeProvider';
import { useBottomInset } from '../hooks/useBottomInset';
import IconButton from './IconButton';

const BUTTON_SIZE = 56;

/** The extra bottom padding that lets scrolling content end above the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + SPACING.screen;

/** Hidden while `isDisabled`: a translucent button would obscure the content under it. */
export default function FloatingActionButton({ icon = 'add', label, onPress, isDisabled = false }) {
  const styles = useStyles(createStyles);
  const bottom = useBottomInset() + SPACING.screen;

  if (isDisabled) {
    return null;
  }
  return (
    <IconButton
      variant="accent"
      icon={icon}
      iconSize={28}
      label={label}
      onPress={onPress}
      style={[styles.button, { bottom }]}
    />
  );
}

const createStyles = ({ shadows }) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      end: SPACING.screen,
      width: BUTTON_SIZE,
      height: BUTTON_SIZE,
      boxShadow: shadows.raised,
    },
  });
