import truncate from 'lodash/truncate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import QueryView from '../../components/QueryView';
import ThreadScreen from '../../components/thread/ThreadScreen';
import ThreadSkeleton from '../../components/thread/ThreadSkeleton';
import { useJoinDetails } from '../../hooks/useJoinDetails';
import { useMessages } from '../../hooks/useMessages';
import { useTicket } from '../../hooks/useTicket';
import Conversation from './Conversation';
import HeaderChips from './HeaderChips';
import PropertiesSheet from './properties/PropertiesSheet';

// A longer name would push the ticket number out of the subtitle.
const MAX_NAME_LENGTH = 22;

export default function TicketScreen({ navigation, route }) {
  const { ticketId } = route.params;
  const { t } = useTranslation('ticket');
  const joinDetails = useJoinDetails();
  const ticketQuery = useTicket(ticketId);
  const { query: messagesQuery, messages } = useMessages(ticketId);
  const [isPropertiesOpen, setIsPropertiesOpen] = useState(false);
  const ticket = ticketQuery.data;

  if (!ticket) {
    return (
      <ThreadScreen title={t('title')}>
        <QueryView query={ticketQuery} skeleton={<ThreadSkeleton />} />
      </ThreadScreen>
    );
  }

  const requesterName = truncate(ticket.requester.name, { length: MAX_NAME_LENGTH, omission: '…' });
  const openCustomer = () => navigation.navigate('Customer', { customerId: ticket.requesterId });
  const openProperties = () => setIsPropertiesOpen(true);

  return (
    <ThreadScreen
      title={ticket.subject}
      titleDirection="content"
      subtitle={joinDetails([requesterName, `#${ticket.number}`])}
      titleHint={t('openCustomer')}
      onTitlePress={openCustomer}
      actions={
        <IconButton
          variant="header"
          icon="options-outline"
          label={t('properties.title')}
          onPress={openProperties}
        />
      }
      headerContent={<HeaderChips ticket={ticket} onPress={openProperties} />}
    >
      <Conversation
        ticket={ticket}
        query={messagesQuery}
        messages={messages}
        onCustomerPress={openCustomer}
      />
      {isPropertiesOpen && (
        <PropertiesSheet ticket={ticket} onClose={() => setIsPropertiesOpen(false)} />
      )}
    </ThreadScreen>
  );
}
