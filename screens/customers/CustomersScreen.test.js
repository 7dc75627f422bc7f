import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, fakeApi } from '../../test/fakeApi';
import { getCurrentRoute, renderScreen } from '../../test/render';
import { createCustomer, createPage } from '../../test/ticketFixtures';
import CustomersScreen from './CustomersScreen';

const MAYA = createCustomer({ id: 'maya', name: 'Maya Okafor' });
const JONAS = createCustomer({ id: 'jonas', name: 'Jonas Lindqvist' });

function submitNewCustomer({ name, email }) {
  fireEvent.press(screen.getByRole('button', { name: 'Add customer' }));
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

beforeEach(async () => {
  fakeApi.on('GET /customers', ({ params }) =>
    params.q === 'fjord' || params.cursor === 'cursor-2'
      ? createPage([JONAS])
      : createPage([MAYA], { nextCursor: 'cursor-2' }),
  );
  renderScreen(CustomersScreen);
  await screen.findByText('Maya Okafor');
});

test('replaces the list with the search results', async () => {
  fireEvent.changeText(screen.getByRole('searchbox'), 'fjord');

  expect(await screen.findByText('Jonas Lindqvist')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Okafor')).not.toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  fireEvent(screen.getByTestId('customer-list'), 'endReached');

  expect(await screen.findByText('Jonas Lindqvist')).toBeOnTheScreen();
});

test('adds a customer from trimmed input and opens their page', async () => {
  fakeApi.on('POST /customers', JONAS);

  submitNewCustomer({ name: ' Jonas ', email: ' jonas@fjord.example ' });

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'Customer', params: { customerId: 'jonas' } }),
  );
  expect(fakeApi.getRequests('POST /customers')[0].body).toEqual({
    name: 'Jonas',
    email: 'jonas@fjord.example',
  });
});

test('refuses an incomplete email address', async () => {
  submitNewCustomer({ name: 'Jonas', email: 'jonas@' });

  expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
});

test('offers the existing customer for a duplicate email address', async () => {
  fakeApi.on('GET /customers/maya', MAYA);
  fakeApi.on(
    'POST /customers',
    createErrorResponse(409, 'customer_exists', {
      field: 'email',
      details: { customerId: 'maya' },
    }),
  );
  submitNewCustomer({ name: 'Maya', email: 'MAYA@brightline.example' });

  fireEvent.press(await screen.findByRole('button', { name: 'Use this customer' }));

  expect(getCurrentRoute()).toEqual({ name: 'Customer', params: { customerId: 'maya' } });
});

test('asks before discarding a partly typed customer', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Add customer' }));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Jonas');

  fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
