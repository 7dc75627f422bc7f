import { countReasonCharacters, extractMeetingUrl, isHttpsUrl } from './bookings';

test.each([
  [' zoom.us/j/5550142?pwd=aB.1 ', 'https://zoom.us/j/5550142?pwd=aB.1'],
  [
    'Sam of northwind.com invites you. Join: https://zoom.us/j/555 ID: 555',
    'https://zoom.us/j/555',
  ],
  ['https://video.northwind.internal/room', 'https://video.northwind.internal/room'],
])('finds the meeting link in %j', (text, expectedUrl) => {
  expect(extractMeetingUrl(text)).toBe(expectedUrl);
});

test.each(['', 'http://zoom.us/j/1', 'tel:5550142', 'https://zoom.us@video.example'])(
  '%j is no HTTPS meeting link',
  (url) => {
    expect(isHttpsUrl(url)).toBe(false);
  },
);

test.each([
  [' \u3000ab\u0085\ufeff', 2],
  ['😀😀', 2],
  ['已解决', 3],
  ['a\r\nb', 3],
])('the reason %j has %i characters', (reason, expectedCount) => {
  expect(countReasonCharacters(reason)).toBe(expectedCount);
});
