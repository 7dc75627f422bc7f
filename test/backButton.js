import { BackHandler } from 'react-native';

/** Call it before rendering. Returns a function that presses Android back and reports if it was consumed. */
export function mockBackButton() {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

  return function pressBackButton() {
    const [, newestListener] = addEventListener.mock.lastCall;
    return newestListener();
  };
}
