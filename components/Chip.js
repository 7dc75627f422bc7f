import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/tokens';
import { useStyles, useTheme } from '../context/ThemeProvider';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** With `onRemove`, the whole chip is the remove button. */
export default function Chip({ label, tone = 'neutral', icon, isOutlined = false, onRemove }) {
  const { t } = useTranslation('common');
  const { tones } = useTheme();
  const styles = useStyles(createStyles);

  const chip = (
    <View
      style={[
        styles.chip,
        isOutlined ? styles.outlined : { backgroundColor: tones[tone].background },
      ]}
    >
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text
        variant="chip"
        weight={isOutlined ? 'medium' : 'semibold'}
        tone={tone}
        direction="content"
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {onRemove && <Icon name="close" size={15} tone={tone} />}
    </View>
  );

  if (!onRemove) {
    return chip;
  }
  return (
    <Touchable
      aria-label={t('actions.removeItem', { name: label })}
      onPress={onRemove}
      style={styles.removeButton}
    >
      {chip}
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      maxWidth: '100%',
      minHeight: 24,
      paddingHorizontal: 7,
      borderRadius: RADIUS.chip,
    },
    outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    label: { flexShrink: 1, paddingVertical: 2 },
    removeButton: { justifyContent: 'center', maxWidth: '100%', minHeight: MIN_TOUCH_SIZE },
  });
