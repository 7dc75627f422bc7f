import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../test/render';
import Text from './Text';

test.each([
  {
    language: 'en',
    text: '«مرحبا» Sam',
    expectedStyle: { writingDirection: 'rtl', textAlign: 'right' },
  },
  {
    language: 'ar',
    text: 'Hello سام',
    expectedStyle: { writingDirection: 'ltr', textAlign: 'right' },
  },
  { language: 'ar', text: '4821', expectedStyle: { writingDirection: 'rtl', textAlign: 'left' } },
])('in $language, "$text" follows its first letter', ({ language, text, expectedStyle }) => {
  renderWithProviders(
    <Text direction="content" align="content">
      {text}
    </Text>,
    { language },
  );

  expect(screen.getByText(text)).toHaveStyle(expectedStyle);
});

test('a phone number keeps its order in Arabic', () => {
  renderWithProviders(<Text direction="ltr">+1 415 555 0142</Text>, { language: 'ar' });

  expect(screen.getByText('\u2066+1 415 555 0142\u2069')).toBeOnTheScreen();
});
