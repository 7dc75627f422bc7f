import * as Linking from 'expo-linking';

import { links } from './links';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn() }));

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
