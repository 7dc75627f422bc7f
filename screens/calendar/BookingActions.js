import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import { SPACING } from '../../constants/tokens';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { isHttpsUrl } from '../../utils/bookings';
import { showErrorToast } from '../../utils/toast';

/** An ended meeting keeps its actions, because a call can run over and a customer can miss one. */
export default function BookingActions({ booking, isNext, isEnded, onReschedule, onCancel }) {
  const { t } = useTranslation('calendar');
  const openUrl = useOpenUrl();
  const isOffline = useIsOffline();
  const upcomingVariant = isNext ? 'accent' : 'primary';
  const changeProps = {
    variant: 'secondary',
    size: 'small',
    isDisabled: isOffline,
    style: styles.change,
  };

  function joinMeeting() {
    if (isHttpsUrl(booking.meetingUrl)) {
      openUrl(booking.meetingUrl, t('card.joinFailed'));
    } else {
      showErrorToast(t('card.insecureLink'));
    }
  }

  return (
    <View style={styles.actions}>
      <Button
        variant={isEnded ? 'secondary' : upcomingVariant}
        size="small"
        label={t('card.join')}
        onPress={joinMeeting}
        style={styles.join}
      />
      <Button {...changeProps} label={t('reschedule.title')} onPress={onReschedule} />
      <Button {...changeProps} label={t('card.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  join: { flexGrow: 5 },
  change: { flexGrow: 1 },
});
