import CustomerScreen from './CustomerScreen';

export const customerRoutes = [
  { name: 'Customer', component: CustomerScreen, getId: ({ params }) => params.customerId },
];
