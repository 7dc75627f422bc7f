import { impactAsync, notificationAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

test.each([
  ['playLightImpact', 'light', impactAsync],
  ['playSuccess', 'success', notificationAsync],
  ['playError', 'error', notificationAsync],
])("%s plays the system's %s feedback", async (methodName, expectedType, playFeedback) => {
  await haptics[methodName]();

  expect(playFeedback).toHaveBeenLastCalledWith(expectedType);
});
