import { fireEvent, screen } from '@testing-library/react-native';

import i18n from '../i18n';
import { installFakeClock } from '../test/notificationFixtures';
import { renderWithProviders } from '../test/render';
import TimeZoneSheet from './TimeZoneSheet';

installFakeClock();

function searchTimeZones(searchText, { value = 'Europe/Berlin', language } = {}) {
  renderWithProviders(<TimeZoneSheet isOpen value={value} />, { language });
  fireEvent.changeText(
    screen.getByPlaceholderText(i18n.t('notifications:timeZone.searchPlaceholder')),
    searchText,
  );
}

test.each([
  ['kathmandu', 'KathmanduGMT+5:453:26 PM'],
  ['st johns', 'St. John’sGMT-3:306:11 AM'],
  ['london', 'LondonGMT9:41 AM'],
])('the row for %s shows city, offset and local time', (searchText, expectedText) => {
  searchTimeZones(searchText);

  expect(screen.getByRole('radio')).toHaveTextContent(expectedText);
});

test.each([
  [' SÃO  paulo', 'São Paulo'],
  ['japan', 'Tokyo'],
  ['utc+5:30', 'Kolkata'],
  ['America/New_York', 'New York'],
])('the search "%s" finds %s', (searchText, expectedCity) => {
  searchTimeZones(searchText);

  expect(screen.getByText(expectedCity)).toBeOnTheScreen();
});

test.each([
  ['de', 'wien', 'Wien'],
  ['de', 'vienna', 'Wien'],
  ['ja', '東京', '東京'],
  ['ja', 'new york', 'ニューヨーク'],
  ['ja', 'kolkata', 'コルカタ'],
  ['ar', 'cairo', 'القاهرة'],
  ['zh-Hant', 'buenos aires', '布宜諾斯艾利斯'],
])('in %s the search "%s" finds %s', (language, searchText, expectedCity) => {
  searchTimeZones(searchText, { language });

  expect(screen.getByText(expectedCity)).toBeOnTheScreen();
});

test('sorts by the localized city', () => {
  searchTimeZones('Europe/V', { language: 'de' });

  const cities = screen.getAllByText(/^(Wien|Vilnius)$/).map((text) => text.props.children);
  expect(cities).toEqual(['Vilnius', 'Wien']);
});

test('lists the selected zone first, also under a legacy name', () => {
  searchTimeZones('', { value: 'Asia/Calcutta' });

  expect(screen.getAllByRole('radio')[0]).toBe(
    screen.getByRole('radio', { name: /Kolkata/, checked: true }),
  );
});

test('says when nothing matches', () => {
  searchTimeZones('Atlantis');

  expect(screen.getByText('No results')).toBeOnTheScreen();
});
