import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createErrorResponse, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/render';
import ChatRoutingScreen from './ChatRoutingScreen';

const AGENT = {
  userId: 'user-2',
  displayName: 'Hana Sato',
  online: true,
  capacityCap: 4,
  activeChatCount: 2,
};
const ROUTING = {
  timezone: 'Europe/Berlin',
  workingHours: { monday: ['09:00', '17:00'], friday: ['20:00', '03:00'] },
  agents: [AGENT],
};

async function renderRouting(fields) {
  fakeApi.on('GET /chat-routing', { ...ROUTING, ...fields });
  fakeApi.on('PATCH /chat-routing', ({ body }) => ({
    ...ROUTING,
    ...body,
    agents: [{ ...AGENT, ...body.agents?.[0] }],
  }));
  renderScreen(ChatRoutingScreen, { role: 'admin' });
  await screen.findByText('Hana Sato');
}

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function pickOpeningTime(time) {
  await pressControl('button', /Opens/);
  fireEvent.changeText(await screen.findByLabelText('HH:mm'), time);
  if (Platform.OS === 'ios') {
    await pressControl('button', 'Done');
  }
}

function expectSavedChanges(changes) {
  return waitFor(() =>
    expect(fakeApi.getRequests('PATCH /chat-routing')[0]?.body).toEqual(changes),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows open, overnight and closed days', async () => {
  await renderRouting();

  expect(screen.getByText('9:00 AM – 5:00 PM')).toBeVisible();
  expect(screen.getByText('8:00 PM – 3:00 AM next day')).toBeVisible();
  expect(screen.getAllByText('Closed')).toHaveLength(5);
});

test('closes a day', async () => {
  await renderRouting();
  await pressControl('button', /Friday/);

  await pressControl('radio', 'Closed');
  await pressControl('button', 'Save');

  await expectSavedChanges({ workingHours: { monday: ['09:00', '17:00'] } });
});

test("copies a day's hours to every open day", async () => {
  await renderRouting();
  await pressControl('button', /Monday/);

  await pressControl('switch', /Use for every open day/);
  await pressControl('button', 'Save');

  await expectSavedChanges({
    workingHours: { monday: ['09:00', '17:00'], friday: ['09:00', '17:00'] },
  });
});

test('saves a picked opening time', async () => {
  await renderRouting();
  await pressControl('button', /Monday/);

  await pickOpeningTime('08:30');
  await pressControl('button', 'Save');

  await expectSavedChanges({
    workingHours: { ...ROUTING.workingHours, monday: ['08:30', '17:00'] },
  });
});

test('refuses equal opening and closing times', async () => {
  await renderRouting();
  await pressControl('button', /Monday/);

  await pickOpeningTime('17:00');

  expect(await screen.findByText('Choose two different times, or All day.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('saves a picked timezone', async () => {
  await renderRouting();
  await pressControl('button', /Timezone/);

  fireEvent.changeText(await screen.findByPlaceholderText(/Search/), 'tokyo');
  await pressControl('radio', /Tokyo/);

  await expectSavedChanges({ timezone: 'Asia/Tokyo' });
});

test("raises an agent's cap", async () => {
  await renderRouting();

  await pressControl('button', 'Raise the limit for Hana Sato');

  await expectSavedChanges({ agents: [{ userId: 'user-2', capacityCap: 5 }] });
  expect(await screen.findByText('Online · 2 of 5 in use')).toBeVisible();
});

test.each([
  [1, 'Lower the limit for Hana Sato'],
  [20, 'Raise the limit for Hana Sato'],
])('stops the cap at %d', async (capacityCap, name) => {
  await renderRouting({ agents: [{ ...AGENT, capacityCap }] });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('restores the cap and says so when saving fails', async () => {
  await renderRouting();
  fakeApi.on('PATCH /chat-routing', createErrorResponse(500, 'internal_error'));

  await pressControl('button', 'Raise the limit for Hana Sato');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(await screen.findByText('Online · 2 of 4 in use')).toBeVisible();
});

test('shows the permission message to an agent', async () => {
  fakeApi.on('GET /chat-routing', createErrorResponse(403, 'forbidden'));

  renderScreen(ChatRoutingScreen);

  expect(await screen.findByText(/You don’t have permission/)).toBeVisible();
});
