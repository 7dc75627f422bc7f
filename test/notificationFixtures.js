import { WEEKDAY_NAMES } from '../constants/notifications';
import { createFakeServices } from '../dev/fakes';
import { WORKSPACE_ID } from './account';
import { fakeApi } from './fakeApi';

/** A Tuesday. */
export const NOW = Date.parse('2027-01-12T09:41:00Z');

export const PREFS = {
  assigned: true,
  replied: true,
  mentioned: true,
  slaRisk: true,
  newChat: true,
  quietStart: '22:00',
  quietEnd: '07:00',
  lastQuietStart: '22:00',
  lastQuietEnd: '07:00',
  quietWeekdays: WEEKDAY_NAMES,
  quietTz: 'UTC',
  isQuietTzPinned: false,
  isQuiet: false,
  isInQuietHours: false,
  quietHoursChangeAt: '2027-01-12T22:00:00Z',
  hasPushGateway: true,
};

export const NOTIFICATION = {
  id: 'notification-1',
  workspaceId: WORKSPACE_ID,
  kind: 'replied',
  actorName: 'Maya Okafor',
  ticketId: 'ticket-1',
  ticketNumber: 4821,
  subject: 'Charged twice',
  excerpt: 'Any news?',
  isRead: false,
  createdAt: '2027-01-12T09:39:00Z',
};

/** Runs each test of the calling file with fake timers that start at NOW. */
export function installFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: NOW }));
  afterEach(() => jest.useRealTimers());
}

/** Serves preferences that keep each saved change. */
export function servePrefs(fields) {
  const prefs = { ...PREFS, ...fields };
  fakeApi.on('GET /me/notification-prefs', () => ({ ...prefs }));
  fakeApi.on('PATCH /me/notification-prefs', ({ body }) => ({
    ...Object.assign(prefs, body, { quietTz: body.quietTz ?? prefs.quietTz }),
  }));
}

export function serveSummary({ unreadCount = 0, pushRegistration } = {}) {
  fakeApi.on('GET /me/notification-summary', {
    unreadCounts: { [WORKSPACE_ID]: unreadCount },
    pushRegistration,
  });
}

export function createServicesWithPush(pushFields) {
  const services = createFakeServices();
  Object.assign(services.push, pushFields);
  return services;
}
