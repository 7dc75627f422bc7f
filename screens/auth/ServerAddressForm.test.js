import { act, screen } from '@testing-library/react-native';

import { setServerUrl, useSessionStore } from '../../store/sessionStore';
import { SERVER_URL } from '../../test/account';
import { createErrorResponse, fakeApi, NETWORK_ERROR } from '../../test/fakeApi';
import { pressButton, submitForm } from '../../test/forms';
import { renderScreen } from '../../test/render';
import SignInScreen from './SignInScreen';

async function changeServer(address) {
  await pressButton(/^Change server/);
  await submitForm({ 'Server address': address }, 'Connect');
}

beforeEach(() => {
  fakeApi.on('GET /server-info', { product: 'covedesk', version: '1.0.0' });
  renderScreen(SignInScreen, { isSignedIn: false });
});

afterEach(() => jest.restoreAllMocks());

test('checks a new address, then saves and shows it', async () => {
  await changeServer(' Help.Northwind.example/ ');

  expect(await screen.findByText('help.northwind.example')).toBeOnTheScreen();
  expect(fakeApi.getRequests('GET /server-info')[0].baseURL).toBe('https://help.northwind.example');
});

test.each([
  ['does not answer', NETWORK_ERROR, /^Can’t reach this server/],
  ['answers 404', createErrorResponse(404, 'not_found'), /^There’s no Covedesk server/],
  ['serves a web page', '<html></html>', /^There’s no Covedesk server/],
])('keeps the previous address if the new one %s', async (_description, response, message) => {
  fakeApi.on('GET /server-info', response);

  await changeServer('www.northwind.example');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(useSessionStore.getState().serverUrl).toBe(SERVER_URL);
});

test('refuses text that is not an address', async () => {
  await changeServer('our server');

  expect(await screen.findByText('Enter an address like help.example.com.')).toBeOnTheScreen();
});

test('refuses HTTP in a release build without a request', async () => {
  jest.replaceProperty(globalThis, '__DEV__', false);

  await changeServer('http://help.northwind.example');

  expect(await screen.findByText(/^The address must start with https/)).toBeOnTheScreen();
  expect(fakeApi.getRequests()).toEqual([]);
});

test('accepts HTTP in a development build', async () => {
  await changeServer('http://localhost:8080');

  expect(await screen.findByText('http://localhost:8080')).toBeOnTheScreen();
});

test('asks for the address first if the build has none', async () => {
  act(() => setServerUrl(''));
  expect(screen.queryByLabelText('Work email')).not.toBeOnTheScreen();

  await submitForm({ 'Server address': 'help.northwind.example' }, 'Connect');

  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
});
