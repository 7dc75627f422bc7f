/**
 * Sets quiet hours of 22:00 to 07:00 in a zone whose clock now shows `localHour`, because the
 * server's clock is real.
 */
export function setQuietHours(api, localHour) {
  const offsetHours = ((localHour - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign in an Etc/GMT name is inverted.
  const quietTz = `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
  return api.patch('/me/notification-prefs', { quietStart: '22:00', quietEnd: '07:00', quietTz });
}
