import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/tokens';
import { useStyles } from '../../context/ThemeProvider';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { addDays, DAYS_PER_WEEK } from '../../utils/calendarDays';
import WeekStripDay, { MAX_STRIP_FONT_SCALE } from './WeekStripDay';

export default function WeekStrip({ week, onSelectDay }) {
  const { t } = useTranslation('calendar');
  const { formatMonthYear } = useFormatters();
  const styles = useStyles(createStyles);
  const { selectedDay, today } = week;
  // On a short screen, the current week gives this line's height to the first card.
  const hasToolbar = !useIsShortWindow() || !week.days.includes(today);
  const textProps = {
    variant: 'secondary',
    weight: 'semibold',
    color: 'onHeader',
    maxFontSizeMultiplier: MAX_STRIP_FONT_SCALE,
  };

  const moveSelection = (dayCount) => onSelectDay(addDays(selectedDay, dayCount));

  return (
    <View style={styles.strip}>
      {hasToolbar && (
        <View style={styles.toolbar}>
          <Text {...textProps} style={styles.month}>
            {formatMonthYear(selectedDay)}
          </Text>
          {selectedDay !== today && (
            <Touchable onPress={() => onSelectDay(today)} style={styles.control}>
              <View style={styles.todayPill}>
                <Text {...textProps}>{t('format:today')}</Text>
              </View>
            </Touchable>
          )}
          <Touchable
            aria-label={t('week.previous')}
            onPress={() => moveSelection(-DAYS_PER_WEEK)}
            style={styles.control}
          >
            <Icon name="chevron-back" color="onHeader" />
          </Touchable>
          <Touchable
            aria-label={t('week.next')}
            onPress={() => moveSelection(DAYS_PER_WEEK)}
            style={styles.control}
          >
            <Icon name="chevron-forward" color="onHeader" />
          </Touchable>
        </View>
      )}
      <View role="radiogroup" aria-label={t('week.days')} style={styles.days}>
        {week.days.map((day) => (
          <WeekStripDay
            key={day}
            day={day}
            meetingCount={week.countMeetings(day)}
            isToday={day === today}
            isSelected={day === selectedDay}
            onPress={() => onSelectDay(day)}
          />
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    // Seven 44 pt days need 308 pt of a 320 pt screen.
    strip: { marginVertical: -SPACING.xs, marginHorizontal: -10 },
    toolbar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.cardGap,
      marginTop: -SPACING.sm,
      paddingHorizontal: 10,
    },
    month: { flex: 1 },
    control: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: MIN_TOUCH_SIZE,
      minHeight: MIN_TOUCH_SIZE,
    },
    todayPill: {
      paddingVertical: 5,
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.round,
      backgroundColor: colors.headerControl,
    },
    days: { flexDirection: 'row', justifyContent: 'space-evenly' },
  });
