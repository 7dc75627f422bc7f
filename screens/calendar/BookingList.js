import partition from 'lodash/partition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import SectionLabel from '../../components/SectionLabel';
import { useIsOffline } from '../../hooks/useIsOffline';
import { hasEnded } from '../../utils/bookings';
import BookingCard from './BookingCard';
import BookingSkeleton from './BookingSkeleton';
import CancelBookingSheet from './CancelBookingSheet';
import RescheduleSheet from './RescheduleSheet';

const EARLIER_LABEL_ROW = { id: 'earlier' };

/** Moves ended meetings under a label at the end, so that the next one is visible without scrolling. */
function arrangeRows(bookings, now) {
  const [ended, remaining] = partition(bookings, (booking) => hasEnded(booking, now));
  return ended.length > 0 && remaining.length > 0
    ? [...remaining, EARLIER_LABEL_ROW, ...ended]
    : bookings;
}

export default function BookingList({ week, onBook, onSelectDate }) {
  const { t } = useTranslation('calendar');
  const isOffline = useIsOffline();
  const [bookingToReschedule, setBookingToReschedule] = useState(null);
  const [bookingToCancel, setBookingToCancel] = useState(null);
  const isPastDay = week.selectedDay < week.today;

  return (
    <>
      <QueryList
        key={week.selectedDay}
        query={week.query}
        getItems={() => arrangeRows(week.listBookings(week.selectedDay), week.now)}
        renderItem={({ item }) =>
          item === EARLIER_LABEL_ROW ? (
            <SectionLabel>{t('earlierToday')}</SectionLabel>
          ) : (
            <BookingCard
              booking={item}
              now={week.now}
              isNext={item === week.nextBooking}
              onReschedule={() => setBookingToReschedule(item)}
              onCancel={() => setBookingToCancel(item)}
            />
          )
        }
        skeleton={<BookingSkeleton />}
        emptyState={
          <EmptyState
            icon="calendar-clear-outline"
            title={t('empty.title')}
            message={isPastDay ? t('empty.pastMessage') : t('empty.message')}
            action={!isPastDay && !isOffline && { label: t('book.title'), onPress: onBook }}
          />
        }
      />
      {bookingToReschedule && (
        <RescheduleSheet
          booking={bookingToReschedule}
          onRescheduled={({ startsAt }) => onSelectDate(startsAt)}
          onClose={() => setBookingToReschedule(null)}
        />
      )}
      {bookingToCancel && (
        <CancelBookingSheet booking={bookingToCancel} onClose={() => setBookingToCancel(null)} />
      )}
    </>
  );
}
