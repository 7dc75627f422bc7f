import { useTranslation } from 'react-i18next';

import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useCustomer } from '../../hooks/useCustomer';
import { useTicket } from '../../hooks/useTicket';
import NewTicketForm from './NewTicketForm';

/** Prefills the form from the customer `customerId`, or from the closed ticket `followUpTicketId`. */
export default function NewTicketScreen({ route }) {
  const { t } = useTranslation('inbox');
  const { customerId, followUpTicketId } = route.params ?? {};
  const customerQuery = useCustomer(customerId);
  const ticketQuery = useTicket(followUpTicketId);
  const prefillQuery = followUpTicketId ? ticketQuery : customerQuery;
  const closedTicket = ticketQuery.data;

  return (
    <Screen
      title={t('newTicket.title')}
      subtitle={closedTicket && t('newTicket.followUp', { number: closedTicket.number })}
    >
      {prefillQuery.isEnabled && !prefillQuery.data ? (
        <QueryView query={prefillQuery} />
      ) : (
        <NewTicketForm
          requester={closedTicket?.requester ?? customerQuery.data}
          closedTicket={closedTicket}
        />
      )}
    </Screen>
  );
}
