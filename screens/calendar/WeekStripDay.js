import times from 'lodash/times';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Dot from '../../components/Dot';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/tokens';
import { useStyles } from '../../context/ThemeProvider';
import { useFormatters } from '../../hooks/useFormatters';
import { getDayOfMonth, getWeekday } from '../../utils/calendarDays';

/** Seven days share one line, so their text scales less than the content. */
export const MAX_STRIP_FONT_SCALE = 1.25;

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 4;

export default function WeekStripDay({ day, meetingCount, isToday, isSelected, onPress }) {
  const { t } = useTranslation('calendar');
  const { formatLongDate, formatNumber, formatWeekday } = useFormatters();
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onHeaderSelected' : 'onHeader';
  const date = formatLongDate(day);
  const weekday = formatWeekday(getWeekday(day), 'short');

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={
        meetingCount > 0
          ? t('common:labelledValue', {
              label: date,
              value: t('meetingCount', { count: meetingCount }),
            })
          : date
      }
      onPress={onPress}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
    >
      <Text
        variant="chip"
        weight="regular"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_STRIP_FONT_SCALE}
      >
        {weekday}
      </Text>
      <Text variant="heading" color={color} maxFontSizeMultiplier={MAX_STRIP_FONT_SCALE}>
        {formatNumber(getDayOfMonth(day))}
      </Text>
      <View style={styles.dots}>
        {times(Math.min(meetingCount, MAX_DOT_COUNT), (index) => (
          <Dot key={index} color={color} size={DOT_SIZE} />
        ))}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    day: {
      alignItems: 'center',
      width: MIN_TOUCH_SIZE,
      paddingVertical: 6,
      borderRadius: RADIUS.button,
    },
    today: { backgroundColor: colors.headerControl },
    selected: { backgroundColor: colors.headerSelected },
    dots: { flexDirection: 'row', gap: 3, height: DOT_SIZE },
  });
