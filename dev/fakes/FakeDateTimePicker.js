import { StyleSheet, TextInput } from 'react-native';

import moment from '../../utils/moment';

const PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** A text field with the props of the native picker. It takes "2027-01-12" or "22:00". */
export default function FakeDateTimePicker({ mode, value, timeZoneName, onValueChange }) {
  const timeZone = timeZoneName ?? moment.tz.guess();
  const current = moment.tz(value, timeZone);

  function handleChangeText(text) {
    const { date, time } = {
      date: current.format(PATTERNS.date),
      time: current.format(PATTERNS.time),
      [mode]: text,
    };
    const typed = moment.tz(`${date} ${time}`, `${PATTERNS.date} ${PATTERNS.time}`, true, timeZone);
    if (typed.isValid()) {
      onValueChange({ nativeEvent: { timestamp: typed.valueOf() } }, typed.toDate());
    }
  }

  return (
    <TextInput
      aria-label={PATTERNS[mode]}
      defaultValue={current.format(PATTERNS[mode])}
      onChangeText={handleChangeText}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    backgroundColor: '#EDF2F7',
    borderRadius: 14,
    color: '#14253A',
    fontSize: 28,
    padding: 24,
    textAlign: 'center',
  },
});
