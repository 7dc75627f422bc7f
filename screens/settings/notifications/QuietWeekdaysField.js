import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FieldError from '../../../components/FieldError';
import OptionPills from '../../../components/OptionPills';
import Text from '../../../components/Text';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useWeekdays } from '../../../hooks/useWeekdays';
import { crossesMidnight } from '../../../utils/quietHours';

// In a narrow window, seven columns would be under the minimum touch size.
const NARROW_COLUMN_COUNT = 4;

export default function QuietWeekdaysField({ prefs, onChange, isDisabled }) {
  const { t } = useTranslation('notifications');
  const isNarrowWindow = useIsNarrowWindow();
  const [isSelectionEmpty, setIsSelectionEmpty] = useState(false);
  const options = useWeekdays().map(({ weekday, title, narrowTitle }) => ({
    value: weekday,
    label: narrowTitle,
    accessibilityLabel: title,
  }));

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
        columnCount={isNarrowWindow ? NARROW_COLUMN_COUNT : options.length}
        options={options}
        value={prefs.quietWeekdays}
        isDisabled={isDisabled}
        onChange={setWeekdays}
      />
      {isSelectionEmpty && <FieldError message={t('quietHours.dayRequired')} />}
      {crossesMidnight(prefs) && prefs.quietWeekdays.length < options.length && (
        <Text variant="secondary" color="secondaryText">
          {t('quietHours.overnightHint')}
        </Text>
      )}
    </>
  );
}
