import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { SPACING } from '../../constants/tokens';
import { useStyles } from '../../context/ThemeProvider';
import { useMeetingFormatters } from '../../hooks/useMeetingFormatters';
import { hasEnded, isActiveBooking } from '../../utils/bookings';
import BookingActions from './BookingActions';
import BookingCountdown from './BookingCountdown';
import BookingCustomer from './BookingCustomer';
import CancelReason from './CancelReason';

const PROVIDER_ICONS = { zoom: 'videocam-outline', meet: 'logo-google', other: 'link-outline' };

export default function BookingCard({ booking, now, isNext, onReschedule, onCancel }) {
  const { t } = useTranslation('calendar');
  const { formatTimeRange } = useMeetingFormatters();
  const styles = useStyles(createStyles);
  const isCancelled = !isActiveBooking(booking);
  const isEnded = !isCancelled && hasEnded(booking, now);
  const isMuted = isCancelled || isEnded;
  const status = isEnded ? 'ended' : booking.status;
  const shortUrl = booking.meetingUrl.replace('https://', '');

  return (
    <Card style={[styles.card, isNext && styles.next, isMuted && styles.muted]}>
      {isNext && <BookingCountdown startsAt={booking.startsAt} now={now} />}
      <View style={styles.header}>
        <Text
          variant="heading"
          color={isMuted ? 'secondaryText' : 'text'}
          style={isCancelled && styles.cancelledTime}
        >
          {formatTimeRange(booking)}
        </Text>
        <Chip label={t(`status.${status}`)} tone={status === 'rescheduled' ? 'amber' : 'neutral'} />
      </View>
      <BookingCustomer customer={booking.customer} isMuted={isMuted} />
      {isCancelled ? (
        <CancelReason reason={booking.cancelReason} />
      ) : (
        <>
          <View style={styles.link}>
            <Icon name={PROVIDER_ICONS[booking.provider]} size={15} />
            <Text
              selectable
              variant="secondary"
              color="secondaryText"
              direction="ltr"
              numberOfLines={1}
              style={styles.url}
            >
              {shortUrl}
            </Text>
          </View>
          <BookingActions
            booking={booking}
            isNext={isNext}
            isEnded={isEnded}
            onReschedule={onReschedule}
            onCancel={onCancel}
          />
        </>
      )}
    </Card>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: { gap: 6, borderWidth: 1, borderColor: colors.surface },
    next: { borderColor: colors.link },
    muted: { borderColor: colors.border, backgroundColor: colors.background, boxShadow: 'none' },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACING.xs,
    },
    cancelledTime: { textDecorationLine: 'line-through' },
    link: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    url: { flexShrink: 1 },
  });
