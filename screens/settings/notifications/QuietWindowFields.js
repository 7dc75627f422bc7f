import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FieldError from '../../../components/FieldError';
import TimeField from '../../../components/TimeField';
import { SPACING } from '../../../constants/tokens';
import { crossesMidnight } from '../../../utils/quietHours';
import QuietHoursBar from './QuietHoursBar';
import QuietWeekdaysField from './QuietWeekdaysField';

export default function QuietWindowFields({ prefs, onChange, isDisabled }) {
  const { t } = useTranslation('notifications');
  const [hasEqualTimes, setHasEqualTimes] = useState(false);

  function setWindow(quietStart, quietEnd) {
    setHasEqualTimes(quietStart === quietEnd);
    if (quietStart !== quietEnd) {
      onChange({ quietStart, quietEnd });
    }
  }

  return (
    <View style={styles.fields}>
      <View style={styles.times}>
        <TimeField
          icon="moon-outline"
          label={t('quietHours.from')}
          value={prefs.quietStart}
          isDisabled={isDisabled}
          onChange={(quietStart) => setWindow(quietStart, prefs.quietEnd)}
          style={styles.time}
        />
        <TimeField
          icon="sunny-outline"
          label={crossesMidnight(prefs) ? t('quietHours.untilNextDay') : t('quietHours.until')}
          value={prefs.quietEnd}
          isDisabled={isDisabled}
          onChange={(quietEnd) => setWindow(prefs.quietStart, quietEnd)}
          style={styles.time}
        />
      </View>
      {hasEqualTimes && <FieldError message={t('errors.equal_times')} />}
      <QuietHoursBar prefs={prefs} />
      <QuietWeekdaysField prefs={prefs} onChange={onChange} isDisabled={isDisabled} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm, paddingTop: 2, paddingBottom: SPACING.md },
  times: { flexDirection: 'row', gap: SPACING.cardGap },
  time: { flex: 1 },
});
