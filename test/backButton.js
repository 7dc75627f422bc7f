import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Call it before rendering. Returns a function that presses Android back and reports if it was consumed. */
export function mockBackButton() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return function pressBackButton() {
    let isConsumed;
    act(() => {
      isConsumed = [...listeners].reverse().some((listener) => listener());
    });
    return isConsumed;
  };
}
