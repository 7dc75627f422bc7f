import { splitMessageBody } from './messageSegments';

test.each([
  ['(see https://example.com/a?b=1).', ['https://example.com/a?b=1']],
  ['www.example.com', ['https://www.example.com']],
  ['Write to maya@example.com', ['mailto:maya@example.com']],
  ['file:///data/report.txt or ftp://example.com/report', []],
])('the links in %j are %j', (body, expectedUrls) => {
  expect(splitMessageBody(body).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});

test('shows text once where a mention and a link overlap', () => {
  const segments = splitMessageBody('Ask @sam.io now', [{ start: 4, end: 11 }]);

  expect(segments.map(({ text }) => text)).toEqual(['Ask ', '@sam.io', ' now']);
});
