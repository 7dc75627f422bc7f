import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FieldError from '../../../components/FieldError';
import OptionPills from '../../../components/OptionPills';
import Text from '../../../components/Text';
import { WEEKDAY_NAMES } from '../../../constants/notifications';
import { useFormatters } from '../../../hooks/useFormatters';
import { crossesMidnight } from '../../../utils/quietHours';

const DAYS_PER_WEEK = WEEKDAY_NAMES.length;

export default function QuietWeekdaysField({ prefs, onChange, isDisabled }) {
  const { t } = useTranslation('notifications');
  const { firstWeekday, formatWeekday } = useFormatters();
  const [isSelectionEmpty, setIsSelectionEmpty] = useState(false);
  const options = WEEKDAY_NAMES.map((_name, position) => {
    const weekdayIndex = (firstWeekday + position) % DAYS_PER_WEEK;
    return {
      value: WEEKDAY_NAMES[weekdayIndex],
      label: formatWeekday(weekdayIndex, 'narrow'),
      accessibilityLabel: formatWeekday(weekdayIndex),
    };
  });

  function setWeekdays(quietWeekdays) {
    setIsSelectionEmpty(quietWeekdays.length === 0);
    if (quietWeekdays.length > 0) {
      onChange({ quietWeekdays });
    }
  }

  return (
    <>
      <OptionPills
        label={t('quietHours.days')}
        isLabelHidden
        columnCount={DAYS_PER_WEEK}
        options={options}
        value={prefs.quietWeekdays}
        isDisabled={isDisabled}
        onChange={setWeekdays}
      />
      {isSelectionEmpty && <FieldError message={t('quietHours.dayRequired')} />}
      {crossesMidnight(prefs) && prefs.quietWeekdays.length < DAYS_PER_WEEK && (
        <Text variant="secondary" color="secondaryText">
          {t('quietHours.overnightHint')}
        </Text>
      )}
    </>
  );
}
