import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {{from: string, to: string}} range
 * @returns {Promise<Schemas['Booking'][]>}
 */
export async function listBookings(range) {
  const { data } = await apiClient.get('/bookings', { params: range });
  return data.items;
}

/** @returns {Promise<Schemas['Booking'][]>} */
export async function listUpcomingBookings(customerId) {
  const { data } = await apiClient.get('/bookings/upcoming', { params: { customerId } });
  return data.items;
}

/** @returns {Promise<Schemas['Slot'][]>} */
export async function listSlots() {
  const { data } = await apiClient.get('/bookings/slots');
  return data.items;
}

/** @returns {Promise<Schemas['BookingDefaults']>} */
export async function getBookingDefaults() {
  const { data } = await apiClient.get('/bookings/defaults');
  return data;
}

/**
 * @param {Schemas['BookingInput']} fields
 * @returns {Promise<Schemas['Booking']>}
 */
export async function createBooking(fields) {
  const { data } = await apiClient.post('/bookings', fields);
  return data;
}

/** @returns {Promise<Schemas['Booking']>} */
export async function rescheduleBooking(bookingId, startsAt) {
  const { data } = await apiClient.post(`/bookings/${bookingId}/reschedule`, { startsAt });
  return data;
}

/** @returns {Promise<Schemas['Booking']>} */
export async function cancelBooking(bookingId, reason) {
  const { data } = await apiClient.post(`/bookings/${bookingId}/cancel`, { reason });
  return data;
}
