import { filterMembers, findMacroSearch, findMentionSearch } from './suggestions';

test.each([
  ['/', ''],
  ['/third-p', 'third-p'],
  ['Hello\n/th', 'th'],
  ['こんにちは　／th', 'th'],
  ['and/or', undefined],
  ['https://example.com/thanks', undefined],
  ['/var/log', undefined],
  ['/thanks ', undefined],
])('the macro search in %j is %j', (text, expectedSearch) => {
  expect(findMacroSearch(text)).toBe(expectedSearch);
});

test.each([
  ['@', ''],
  ['Ask @Priya N', 'Priya N'],
  ['(@sam', 'sam'],
  ['请＠田中', '田中'],
  ['maya@brightline', undefined],
  ['3 seats @ 49', undefined],
])('the mention search in %j is %j', (text, expectedSearch) => {
  expect(findMentionSearch(text)).toBe(expectedSearch);
});

test.each([
  ['zoe', ['Zoë Müller']],
  ['MULL', ['Zoë Müller']],
  ['太郎', ['田中 太郎']],
  ['Zoë Müller ', []],
])('the members that match %j are %j', (searchText, expectedNames) => {
  const members = [{ displayName: 'Zoë Müller' }, { displayName: '田中 太郎' }];

  expect(filterMembers(members, searchText).map(({ displayName }) => displayName)).toEqual(
    expectedNames,
  );
});
