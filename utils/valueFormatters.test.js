import { createValueFormatters } from './valueFormatters';

const english = createValueFormatters('en');
const arabic = createValueFormatters('ar');

test.each([
  ['en', '1,234'],
  ['ar', '١٬٢٣٤'],
])('formats a number in %s as %s', (languageCode, expected) => {
  expect(createValueFormatters(languageCode).formatNumber(1234)).toBe(expected);
});

test.each([
  [-1, '0s'],
  [45, '45s'],
  [18 * 60 + 59, '18m'],
  [3600, '1h'],
  [80 * 60, '1h 20m'],
  [51 * 3600, '2d 3h'],
  [45 * 24 * 3600, '45d'],
])('formats %s seconds as %s', (seconds, expected) => {
  expect(english.formatDuration(seconds * 1000)).toBe(expected);
});

test.each([
  [300_000, '5:00'],
  [8100, '0:09'],
  [-500, '0:00'],
])('formats a countdown of %s ms as %s', (milliseconds, expected) => {
  expect(english.formatCountdown(milliseconds)).toBe(expected);
});

test.each([
  [512, '512 B'],
  [86_000, '84 KB'],
  [1_572_864, '1.5 MB'],
  [20_971_520, '20 MB'],
])('formats %s bytes as %s', (byteCount, expected) => {
  expect(english.formatFileSize(byteCount)).toBe(expected);
});

test('names a country in the language', () => {
  expect(arabic.formatCountry('DE')).toBe('ألمانيا');
});
