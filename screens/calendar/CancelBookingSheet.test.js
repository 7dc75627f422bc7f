import { screen, userEvent } from '@testing-library/react-native';

import { createBooking } from '../../test/bookingFixtures';
import { createErrorResponse, fakeApi } from '../../test/fakeApi';
import { renderWithProviders } from '../../test/render';
import CancelBookingSheet from './CancelBookingSheet';

const CANCEL_ROUTE = 'POST /bookings/booking-1/cancel';

async function submitReason(reason) {
  renderWithProviders(<CancelBookingSheet booking={createBooking()} onClose={jest.fn()} />);
  await userEvent.paste(screen.getByLabelText('Reason'), reason);
  await userEvent.press(screen.getByRole('button', { name: 'Cancel meeting' }));
}

test.each([
  [2, '  ab  ', /at least 3 characters/],
  [501, '😀'.repeat(501), /limit is 500/],
])('blocks a reason of %i characters', async (count, reason, expectedMessage) => {
  await submitReason(reason);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText(`${count} / 500`)).toBeOnTheScreen();
  expect(fakeApi.getRequests(CANCEL_ROUTE)).toEqual([]);
});

test('sends the trimmed reason', async () => {
  fakeApi.on(CANCEL_ROUTE, createBooking({ status: 'cancelled' }));

  await submitReason(' Customer asked\n');

  await screen.findByText('Meeting cancelled');
  expect(fakeApi.getRequests(CANCEL_ROUTE)[0].body).toEqual({ reason: 'Customer asked' });
});

test('keeps the reason when the request fails', async () => {
  fakeApi.on(CANCEL_ROUTE, createErrorResponse(409, 'booking_cancelled'));

  await submitReason('Customer asked');

  expect(await screen.findByText('This meeting has already been cancelled.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Customer asked');
});
