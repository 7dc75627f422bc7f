import { fireEvent, screen } from '@testing-library/react-native';

import { installFakeClock } from '../test/notificationFixtures';
import { renderWithProviders } from '../test/render';
import TimeZoneSheet from './TimeZoneSheet';

installFakeClock();

function searchTimeZones(searchText, value = 'Europe/Berlin') {
  renderWithProviders(<TimeZoneSheet isOpen value={value} />);
  fireEvent.changeText(screen.getByPlaceholderText(/^Search city/), searchText);
}

test.each([
  ['kathmandu', 'KathmanduGMT+5:453:26 PM'],
  ['st johns', 'St JohnsGMT-3:306:11 AM'],
  ['london', 'LondonGMT9:41 AM'],
])('the row for %s shows city, offset and local time', (searchText, expectedText) => {
  searchTimeZones(searchText);

  expect(screen.getByRole('radio')).toHaveTextContent(expectedText);
});

test.each([
  [' SÃO  paulo', 'Sao Paulo'],
  ['japan', 'Tokyo'],
  ['utc+5:30', 'Kolkata'],
  ['America/New_York', 'New York'],
])('the search "%s" finds %s', (searchText, expectedCity) => {
  searchTimeZones(searchText);

  expect(screen.getByText(expectedCity)).toBeOnTheScreen();
});

test('lists the selected zone first, also under a legacy name', () => {
  searchTimeZones('', 'Asia/Calcutta');

  expect(screen.getAllByRole('radio')[0]).toBe(
    screen.getByRole('radio', { name: /Calcutta/, checked: true }),
  );
});

test('says when nothing matches', () => {
  searchTimeZones('Atlantis');

  expect(screen.getByText('No results')).toBeOnTheScreen();
});
