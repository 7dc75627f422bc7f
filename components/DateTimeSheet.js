import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { useServices } from '../context/ServicesProvider';
import { useTheme } from '../context/ThemeProvider';
import { useIsAppLocked } from '../hooks/useAppLock';
import { useFormatters } from '../hooks/useFormatters';
import { getErrorMessage } from '../i18n/errorMessage';
import { showErrorToast } from '../utils/toast';
import BottomSheet from './BottomSheet';
import Button from './Button';

/**
 * The platform's date or time picker: a dialog on Android, a sheet with Done on iOS. Confirming
 * calls `onClose`, then `onConfirm(date)`.
 *
 * @param {object} props
 * @param {'date' | 'time'} props.mode
 * @param {Date} props.value
 * @param {string} [props.timeZone] The IANA zone in which `value` is shown and edited.
 */
export default function DateTimeSheet({ isOpen, timeZone, onConfirm, onClose, ...pickerProps }) {
  const Picker = Platform.OS === 'android' ? PickerDialog : PickerSheet;

  function confirmValue(date) {
    onClose();
    onConfirm(date);
  }

  return (
    isOpen && (
      <Picker timeZoneName={timeZone} onConfirm={confirmValue} onClose={onClose} {...pickerProps} />
    )
  );
}

function PickerDialog({ title, onConfirm, onClose, ...pickerProps }) {
  const { DateTimePicker } = useServices();
  const { uses24HourClock } = useFormatters();
  const isAppLocked = useIsAppLocked();
  // The native dialog resets its selection whenever a prop changes, so it keeps its first props.
  const [dialogProps] = useState({
    ...pickerProps,
    is24Hour: uses24HourClock,
    onValueChange: (_event, date) => onConfirm(date),
    onDismiss: () => onClose(),
    onError(error) {
      onClose();
      showErrorToast(getErrorMessage(error));
    },
  });

  // The dialog has its own window, which the lock screen cannot cover.
  return !isAppLocked && <DateTimePicker {...dialogProps} />;
}

function PickerSheet({ title, value, onConfirm, onClose, ...pickerProps }) {
  const { t, i18n } = useTranslation('common');
  const { DateTimePicker } = useServices();
  const { isDark, colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  const isDateMode = pickerProps.mode === 'date';

  return (
    <BottomSheet
      isOpen
      title={title}
      closeLabel={t('actions.cancel')}
      onClose={onClose}
      footer={<Button label={t('actions.done')} onPress={() => onConfirm(selectedDate)} />}
    >
      <DateTimePicker
        {...pickerProps}
        value={selectedDate}
        display={isDateMode ? 'inline' : 'spinner'}
        // Without a locale, the time wheels follow the device's 12- or 24-hour setting.
        locale={isDateMode ? i18n.language : undefined}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.link}
        style={styles.picker}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
