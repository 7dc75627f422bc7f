import { screen, userEvent } from '@testing-library/react-native';

import { useApplyLanguage } from '../../hooks/useLanguage';
import { usePreferencesStore } from '../../store/preferencesStore';
import { renderScreen } from '../../test/render';
import LanguageScreen from './LanguageScreen';

function LanguageScreenWithEffect() {
  useApplyLanguage();
  return <LanguageScreen />;
}

test('follows the device language by default', () => {
  renderScreen(LanguageScreenWithEffect);

  expect(screen.getByRole('radio', { name: /^Device language/ })).toBeChecked();
});

test('choosing Arabic translates the screen', async () => {
  renderScreen(LanguageScreenWithEffect);

  await userEvent.press(screen.getByRole('radio', { name: 'العربية' }));

  expect(screen.getByText('لغة الجهاز')).toBeVisible();
});

test.each([
  ['en', 'العربية', 'rtl'],
  ['ar', /^لغة الجهاز/, 'ltr'],
])('from %s, choosing %s applies the direction %s', async (language, name, expectedDirection) => {
  usePreferencesStore.setState({ language });
  const { services } = renderScreen(LanguageScreenWithEffect, { language });

  await userEvent.press(screen.getByRole('radio', { name }));

  expect(services.layoutDirection.getDirection()).toBe(expectedDirection);
});
