import NewTicketScreen from './NewTicketScreen';

export const inboxRoutes = [{ name: 'NewTicket', component: NewTicketScreen }];
