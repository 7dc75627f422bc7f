import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SectionLabel from '../../components/SectionLabel';
import SkeletonCard from '../../components/SkeletonCard';
import { useUpcomingBookings } from '../../hooks/useBookings';
import { useCustomer } from '../../hooks/useCustomer';
import { useCustomerTickets } from '../../hooks/useCustomerTickets';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import InboxRow from '../inbox/InboxRow';
import ContactRows from './ContactRows';
import CustomerActions from './CustomerActions';
import CustomerFormSheet from './CustomerFormSheet';
import CustomerIdentity from './CustomerIdentity';
import UpcomingMeetings from './UpcomingMeetings';

export default function CustomerScreen({ route }) {
  const { customerId } = route.params;
  const { t } = useTranslation('customers');
  const isOffline = useIsOffline();
  const [isEditing, setIsEditing] = useState(false);
  const customerQuery = useCustomer(customerId);
  const { query: ticketsQuery, reloadFromTop } = useCustomerTickets(customerId);
  const bookingsQuery = useUpcomingBookings(customerId);
  const customer = customerQuery.data;

  // Keeps `ticketCount` current.
  useSocketEvent('ticket:updated', ({ requesterId }) => {
    if (requesterId === customerId) {
      customerQuery.refetch({ cancelRefetch: false });
    }
  });

  if (!customer) {
    return (
      <Screen title={t('detailTitle')}>
        <QueryView query={customerQuery} />
      </Screen>
    );
  }

  return (
    <Screen
      actions={
        <Button
          variant="header"
          icon="create-outline"
          label={t('common:actions.edit')}
          isDisabled={isOffline}
          onPress={() => setIsEditing(true)}
        />
      }
      headerContent={<CustomerIdentity customer={customer} />}
    >
      <QueryList
        testID="customer-history"
        query={ticketsQuery}
        onRefresh={() =>
          Promise.all([customerQuery.refetch(), bookingsQuery.refetch(), reloadFromTop()])
        }
        header={
          <>
            <ContactRows customer={customer} />
            <CustomerActions customerId={customerId} />
            <UpcomingMeetings query={bookingsQuery} />
            {customer.ticketCount > 0 && (
              <SectionLabel>
                {t('history.ticketCount', { count: customer.ticketCount })}
              </SectionLabel>
            )}
          </>
        }
        renderItem={({ item }) => <InboxRow ticket={item} />}
        skeleton={<SkeletonCard hasChips />}
        emptyState={
          <EmptyState
            icon="file-tray-outline"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
      />
      {isEditing && <CustomerFormSheet customer={customer} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
