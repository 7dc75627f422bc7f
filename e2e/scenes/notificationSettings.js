import { openScreen, setOffline } from '../support/app';
import { TIME_ZONE } from '../support/environment';
import { failRequests, holdRequests, stubResponse } from '../support/network';

const PREFS_PATH = '/me/notification-prefs';
const HOUR_MS = 3_600_000;

const QUIET_HOURS = {
  quietStart: '22:00',
  quietEnd: '07:00',
  quietWeekdays: ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday'],
  newChat: false,
};

function getTokyoHour(hoursFromNow) {
  const date = new Date(Date.now() + hoursFromNow * HOUR_MS);
  return `${date.toLocaleTimeString('en-GB', { timeZone: 'Asia/Tokyo', hour: '2-digit' })}:00`;
}

const clickButton = ({ page, t }, key) => page.getByRole('button', { name: t(key) }).click();

/** Saves `changes` for the agent of a new workspace, opens the screen, and then runs `show`. */
function createScene(name, { changes = QUIET_HOURS, show, ...scene } = {}) {
  return {
    name,
    isIsolated: true,
    async prepare({ api }) {
      await api.patch('/me', { timezone: TIME_ZONE });
      await api.patch(PREFS_PATH, changes);
    },
    async show(context) {
      await openScreen(context.page, 'NotificationSettings');
      await show?.(context);
    },
    ...scene,
  };
}

export default [
  createScene('quiet-hours'),
  createScene('quiet-now', {
    changes: { quietStart: getTokyoHour(-2), quietEnd: getTokyoHour(5), quietTz: 'Asia/Tokyo' },
  }),
  createScene('paused-test', {
    changes: { pause: 'until_morning' },
    async show(context) {
      await clickButton(context, 'notifications:test.send');
      await context.page.getByRole('alert').waitFor();
    },
  }),
  createScene('pause-options', {
    show: (context) => clickButton(context, 'notifications:pause.title'),
  }),
  createScene('timezones', {
    show: (context) => clickButton(context, 'notifications:timeZone.title'),
  }),
  createScene('timezones-no-results', {
    async show(context) {
      await clickButton(context, 'notifications:timeZone.title');
      await context.page.getByRole('dialog').locator('input').fill('Atlantis');
    },
  }),
  createScene('equal-times', {
    async show(context) {
      const { page, t } = context;
      await page.getByText(t('notifications:quietHours.from'), { exact: true }).click();
      await page.getByLabel('HH:mm').fill(QUIET_HOURS.quietEnd);
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t('common:actions.done') })
        .click();
    },
  }),
  createScene('permission-denied', {
    changes: {},
    configureFakes: (fakes) => {
      fakes.push.permission = 'denied';
    },
  }),
  createScene('no-gateway', {
    async prepare({ page, api }) {
      await stubResponse(page, PREFS_PATH, {
        ...(await api.get(PREFS_PATH)),
        hasPushGateway: false,
      });
    },
  }),
  createScene('loading', {
    isLoading: true,
    prepare: ({ page }) => holdRequests(page, PREFS_PATH),
  }),
  createScene('error', { prepare: ({ page }) => failRequests(page, PREFS_PATH) }),
  createScene('offline', {
    async show({ page }) {
      await page.getByRole('switch').first().waitFor();
      await setOffline(page, true);
    },
  }),
];
