import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/tokens';
import { useTheme } from '../context/ThemeProvider';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  info: { tone: 'blue', icon: 'information-circle', role: 'status' },
  success: { tone: 'green', icon: 'checkmark-circle', role: 'status' },
  warning: { tone: 'amber', icon: 'alert-circle', role: 'alert' },
  error: { tone: 'red', icon: 'alert-circle', role: 'alert' },
};

/** With `isInline`, the title, message and action share one line. */
export default function Notice({
  variant = 'info',
  icon,
  title,
  message,
  action,
  isInline = false,
  isLive = true,
  style,
}) {
  const { t } = useTranslation('format');
  const { tones } = useTheme();
  const { tone, role, icon: defaultIcon } = VARIANTS[variant];

  return (
    <View
      style={[
        styles.notice,
        isInline && styles.inlineNotice,
        { backgroundColor: tones[tone].background },
        style,
      ]}
    >
      <View
        accessible
        role={role}
        aria-live={isLive ? 'polite' : 'off'}
        style={[styles.content, isInline && styles.inlineContent]}
      >
        <Icon name={icon ?? defaultIcon} size={19} tone={tone} />
        <Text tone={tone} style={styles.text}>
          {Boolean(title) && <Text weight="bold">{title}</Text>}
          {Boolean(title && message) && (isInline ? t('detailSeparator') : '\n')}
          {Boolean(message) && <Text>{message}</Text>}
        </Text>
      </View>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          style={[styles.action, !isInline && styles.stackedAction]}
        >
          <Text weight="bold" tone={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.cardPadding, borderRadius: RADIUS.control },
  inlineNotice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: { flexDirection: 'row', gap: SPACING.cardGap, paddingVertical: 11 },
  inlineContent: { flex: 1 },
  text: { flex: 1, fontSize: 14, lineHeight: 20 },
  action: { justifyContent: 'center', minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  stackedAction: { alignSelf: 'flex-start', marginTop: -SPACING.lg, marginStart: 29 },
  actionLabel: { fontSize: 14, textDecorationLine: 'underline' },
});
