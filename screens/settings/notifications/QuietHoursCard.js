import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import SwitchRow from '../../../components/SwitchRow';
import { SPACING } from '../../../constants/tokens';
import QuietTimeZoneRow from './QuietTimeZoneRow';
import QuietWindowFields from './QuietWindowFields';
import { useQuietHoursStatus } from './useQuietHoursStatus';

export default function QuietHoursCard({ prefs, onChange, isDisabled }) {
  const { t } = useTranslation('notifications');
  const status = useQuietHoursStatus(prefs);
  const hasQuietHours = prefs.quietStart !== null;

  function setHasQuietHours(isOn) {
    onChange(
      isOn
        ? { quietStart: prefs.lastQuietStart, quietEnd: prefs.lastQuietEnd }
        : { quietStart: null, quietEnd: null },
    );
  }

  return (
    <Card style={styles.card}>
      <SwitchRow
        icon="moon"
        tone="violet"
        title={t('quietHours.title')}
        titleWeight="semibold"
        subtitle={status}
        value={hasQuietHours}
        isDisabled={isDisabled}
        onValueChange={setHasQuietHours}
      />
      {hasQuietHours && (
        <QuietWindowFields prefs={prefs} onChange={onChange} isDisabled={isDisabled} />
      )}
      <Divider />
      <QuietTimeZoneRow prefs={prefs} onChange={onChange} isDisabled={isDisabled} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, paddingBottom: 0 },
});
