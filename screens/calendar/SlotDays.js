import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FieldLabel from '../../components/FieldLabel';
import OptionPill from '../../components/OptionPill';
import { SPACING } from '../../constants/tokens';
import { useFormatters } from '../../hooks/useFormatters';
import { getDayOfMonth, getWeekday } from '../../utils/calendarDays';

export default function SlotDays({ days, value, onChange }) {
  const { t } = useTranslation('calendar');
  const { formatLongDate, formatNumber, formatWeekday } = useFormatters();

  return (
    <View style={styles.field}>
      <FieldLabel>{formatLongDate(value)}</FieldLabel>
      <View role="radiogroup" aria-label={t('slots.day')} style={styles.grid}>
        {days.map((day) => (
          <View key={day} style={styles.cell}>
            <OptionPill
              aria-label={formatLongDate(day)}
              caption={formatWeekday(getWeekday(day), 'short')}
              label={formatNumber(getDayOfMonth(day))}
              isSelected={day === value}
              onPress={() => onChange(day)}
              style={styles.pill}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '20%', padding: 3 },
  pill: { paddingVertical: 5, paddingHorizontal: 0 },
});
