import { find as findLinks } from 'linkifyjs';

const HTTPS_URL_PATTERN = /^https:\/\/[^\s/\\?#@]+\.[^\s/\\?#@]+([/?#]\S*)?$/i;

export function isActiveBooking(booking) {
  return booking.status !== 'cancelled';
}

export function hasEnded(booking, now) {
  return Date.parse(booking.endsAt) <= now;
}

/** Returns the meeting in progress, or else the next one. `bookings` are ordered by start time. */
export function findNextBooking(bookings, now) {
  return bookings.find((booking) => isActiveBooking(booking) && !hasEnded(booking, now));
}

/** A slot also stops being offered when its time passes or the working hours change. */
export function isSlotConflict(error) {
  return error?.code === 'slot_unavailable' || error?.code === 'slot_not_offered';
}

export function isHttpsUrl(url) {
  return HTTPS_URL_PATTERN.test(url);
}

/** Returns the link in `text`, which is a URL with or without its scheme, or a whole pasted invitation. */
export function extractMeetingUrl(text) {
  const links = findLinks(text, 'url', { defaultProtocol: 'https' });
  return (links.find(({ value }) => isHttpsUrl(value)) ?? links[0])?.href ?? text.trim();
}

/** Matches the server's normalizeReason. Go counts U+0085 as white space. */
export function normalizeCancelReason(text) {
  return text.replace(/\r\n?/g, '\n').replace(/^[\s\u0085]+|[\s\u0085]+$/g, '');
}

export function countReasonCharacters(text) {
  return [...normalizeCancelReason(text)].length;
}
