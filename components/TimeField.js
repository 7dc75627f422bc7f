import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/tokens';
import { useStyles } from '../context/ThemeProvider';
import { useFormatters } from '../hooks/useFormatters';
import moment from '../utils/moment';
import DateTimeSheet from './DateTimeSheet';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const CLOCK_TIME_PATTERN = 'HH:mm';

/** Edits an ASCII "HH:mm" `value` with the native picker. */
export default function TimeField({ label, icon, value, onChange, isDisabled, style }) {
  const { t } = useTranslation('common');
  const { formatClockTime } = useFormatters();
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  const formattedTime = formatClockTime(value);

  return (
    <>
      <Touchable
        aria-label={t('labelledValue', { label, value: formattedTime })}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={[styles.field, style]}
      >
        <View style={styles.caption}>
          {icon && <Icon name={icon} size={14} />}
          <Text variant="secondary" color="secondaryText" style={styles.label}>
            {label}
          </Text>
        </View>
        <Text weight="bold" style={styles.time}>
          {formattedTime}
        </Text>
      </Touchable>
      {/* In UTC every time of day exists, also on the date of a daylight-saving change. */}
      <DateTimeSheet
        isOpen={isOpen}
        title={label}
        mode="time"
        timeZone="UTC"
        value={moment.utc(value, CLOCK_TIME_PATTERN).toDate()}
        onConfirm={(date) => onChange(moment.utc(date).format(CLOCK_TIME_PATTERN))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    field: {
      justifyContent: 'center',
      minHeight: MIN_TOUCH_SIZE,
      paddingVertical: SPACING.sm,
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.control,
      backgroundColor: colors.mutedSurface,
    },
    caption: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, gap: SPACING.xs },
    label: { flexShrink: 1 },
    time: { fontSize: 22, lineHeight: 30 },
  });
