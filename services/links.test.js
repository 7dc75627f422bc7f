import * as Linking from 'expo-linking';

import { links } from './links';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

beforeEach(() => {
  Linking.getLinkingURL.mockReturnValue('covedesk://inbox');
  Linking.clearInitialURL.mockImplementation(() => Linking.getLinkingURL.mockReturnValue(null));
});

test('returns the launch link only once', () => {
  expect([links.consumeInitialUrl(), links.consumeInitialUrl()]).toEqual([
    'covedesk://inbox',
    null,
  ]);
});

test('an incoming link does not become the launch link of a reload', () => {
  links.subscribe(jest.fn());

  Linking.addEventListener.mock.lastCall[1]({ url: 'covedesk://inbox' });

  expect(links.consumeInitialUrl()).toBeNull();
});

test('passes the URL of an incoming link to the listener', () => {
  const listener = jest.fn();
  links.subscribe(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: 'covedesk://inbox' });

  expect(listener).toHaveBeenCalledWith('covedesk://inbox');
});

test('removes the native subscription on unsubscribe', () => {
  const subscription = { remove: jest.fn() };
  Linking.addEventListener.mockReturnValue(subscription);
  const unsubscribe = links.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
