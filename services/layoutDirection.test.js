import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { layoutDirection } from './layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

beforeEach(() => {
  reloadAppAsync.mockClear();
  Object.assign(I18nManager, { isRTL: false, allowRTL: jest.fn(), forceRTL: jest.fn() });
});

test.each([
  ['rtl', true],
  ['ltr', false],
])('%s overrides the direction of the device language', async (direction, expectedFlag) => {
  await layoutDirection.applyDirection(direction);

  expect(I18nManager.allowRTL).toHaveBeenCalledWith(expectedFlag);
  expect(I18nManager.forceRTL).toHaveBeenCalledWith(expectedFlag);
});

test('does not reload for the current direction', async () => {
  await layoutDirection.applyDirection('ltr');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('reloads only once if the reload does not change the direction', async () => {
  await layoutDirection.applyDirection('rtl');
  await layoutDirection.applyDirection('rtl');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('reloads again to switch back', async () => {
  await layoutDirection.applyDirection('rtl');
  I18nManager.isRTL = true;

  await layoutDirection.applyDirection('ltr');

  expect(reloadAppAsync).toHaveBeenCalledTimes(2);
});
