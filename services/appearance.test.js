import { Appearance } from 'react-native';

import { appearance } from './appearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the preference %s as the native color scheme %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  appearance.applyPreference(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
