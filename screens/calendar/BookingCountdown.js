import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Dot from '../../components/Dot';
import Text from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';

export default function BookingCountdown({ startsAt, now }) {
  const { t } = useTranslation('calendar');
  const { formatRelativeTime } = useFormatters();
  const hasStarted = Date.parse(startsAt) <= now;

  return (
    <View style={styles.countdown}>
      <Dot color={hasStarted ? 'online' : 'link'} />
      <Text variant="secondary" weight="semibold" color="link" style={styles.label}>
        {hasStarted
          ? t('card.inProgress')
          : t('card.next', { relativeTime: formatRelativeTime(startsAt, now) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
