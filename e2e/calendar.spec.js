import { randomUUID } from 'node:crypto';

import moment from 'moment-timezone';

import { openScreen, setOffline } from './support/app';
import { TIME_ZONE } from './support/environment';
import { test as baseTest, expect } from './support/fixtures';
import { interceptRequests } from './support/network';
import { waitForEmail } from './support/server';

const DAY_LABEL_FORMAT = 'dddd, MMMM D';
const MEETING_URL = 'https://video.example/support';

// The device's clock is set to 08:00 on a day that is still ahead on the server, so that "today"
// has the same free slots whenever the tests run.
const test = baseTest.extend({
  async calendar({ page, workspace, createApi, openApp }, provide) {
    const api = createApi(workspace.agent);
    const today = moment.tz(TIME_ZONE).add(2, 'days').startOf('day');
    const customer = await api.post('/customers', {
      name: 'Maya Okafor',
      email: `${randomUUID()}@customer.example`,
    });
    const bookHour = (hour) =>
      api.post('/bookings', {
        customerId: customer.id,
        startsAt: today.clone().hour(hour),
        meetingUrl: MEETING_URL,
        idempotencyKey: randomUUID(),
      });
    const listBookings = async () => (await api.get(`/bookings?from=${today.toISOString()}`)).items;
    await bookHour(10);
    await page.clock.setSystemTime(today.clone().hour(8).toDate());
    await openApp(workspace.agent);
    await openScreen(page, 'Calendar');
    await expect(page.getByText('10:00 – 10:30 AM')).toBeVisible();
    await provide({ today, customer, bookHour, listBookings });
  },
});

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getOption = (page, name) => page.getByRole('radio', { name, exact: true });

test('acceptance check 8: cancelling a booking needs a reason', async ({ page, calendar }) => {
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Cancel meeting').click();
  await expect(page.getByText('Enter a reason of at least 3 characters.')).toBeVisible();
  expect(await calendar.listBookings()).toMatchObject([{ status: 'scheduled' }]);

  await page.getByRole('textbox', { name: 'Reason' }).fill('Customer asked');
  await getButton(page, 'Cancel meeting').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  await expect(page.getByText('Customer asked')).toBeVisible();
  expect(await calendar.listBookings()).toMatchObject([{ status: 'cancelled' }]);
});

test('a meeting booked in Calendar appears on its day and invites the customer', async ({
  page,
  calendar,
}) => {
  await getButton(page, 'Book meeting').click();
  await page.getByRole('button', { name: /^Customer\b/ }).click();
  await page.getByRole('dialog').getByText('Maya Okafor').click();
  await page.getByRole('textbox', { name: 'Meeting link' }).fill('meet.google.com/abc-defg-hij');
  await getOption(page, calendar.today.clone().add(1, 'day').format(DAY_LABEL_FORMAT)).click();
  await getOption(page, '2:00 PM').click();

  await getButton(page, /^Book .*2:00 PM/).click();

  await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
  await expect(page.getByText('2:00 – 2:30 PM')).toBeVisible();
  const invitation = await waitForEmail(
    calendar.customer.email,
    'https://meet.google.com/abc-defg-hij',
  );
  expect(invitation.calendar).toContain('METHOD:REQUEST');
});

test("the customer page books with the agent's last link", async ({ page, calendar }) => {
  await getButton(page, /Maya Okafor/).click();
  await page.getByText('Book meeting').click();
  await expect(page.getByRole('textbox', { name: 'Meeting link' })).toHaveValue(MEETING_URL);
  await getOption(page, calendar.today.format(DAY_LABEL_FORMAT)).click();
  await getOption(page, '2:00 PM').click();

  await getButton(page, /^Book .*2:00 PM/).click();

  await expect(page.getByRole('textbox', { name: 'Meeting link' })).toBeHidden();
  expect(await calendar.listBookings()).toHaveLength(2);
});

test('a meeting booked from the customer page appears there and opens its day', async ({
  page,
  calendar,
}) => {
  await getButton(page, /Maya Okafor/).click();
  await page.getByText('Book meeting').click();
  await getOption(page, calendar.today.clone().add(1, 'day').format(DAY_LABEL_FORMAT)).click();
  await getOption(page, '2:00 PM').click();
  await getButton(page, /^Book .*2:00 PM/).click();

  await page.getByTestId('customer-history').getByText('2:00 – 2:30 PM').click();

  await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
});

test('rescheduling moves the meeting and updates the invitation', async ({ page, calendar }) => {
  await getButton(page, 'Reschedule').click();
  await getOption(page, '3:00 PM').click();

  await getButton(page, /^Move to/).click();

  await expect(page.getByText('3:00 – 3:30 PM')).toBeVisible();
  await expect(page.getByText('Rescheduled')).toBeVisible();
  expect((await waitForEmail(calendar.customer.email, 'New time')).calendar).toContain(
    'SEQUENCE:1',
  );
});

test('the loser of a race for a slot sees a refreshed picker', async ({ page, calendar }) => {
  await interceptRequests(page, /\/reschedule$/, async (route) => {
    await calendar.bookHour(15);
    await route.fallback();
  });
  await getButton(page, 'Reschedule').click();
  await getOption(page, '3:00 PM').click();

  await getButton(page, /^Move to/).click();

  await expect(page.getByText('Slot no longer available')).toBeVisible();
  await expect(getOption(page, '3:00 PM')).toBeHidden();
  await expect(getOption(page, '3:30 PM')).toBeVisible();
});

test('the date picker opens another day', async ({ page, calendar }) => {
  const laterDay = calendar.today.clone().add(20, 'days');
  await getButton(page, 'Choose date').click();

  await page.getByLabel('YYYY-MM-DD').fill(laterDay.format('YYYY-MM-DD'));
  await getButton(page, 'Done').click();

  await expect(getOption(page, laterDay.format(DAY_LABEL_FORMAT))).toBeChecked();
  await expect(page.getByText('No meetings')).toBeVisible();
});

test('a cached day is readable offline after a restart', async ({ page, calendar }) => {
  await setOffline(page, true);

  await page.reload();
  await page.getByText('Calendar', { exact: true }).click();

  await expect(getButton(page, new RegExp(calendar.customer.name))).toBeVisible();
  await expect(getButton(page, 'Reschedule')).toBeDisabled();
});
