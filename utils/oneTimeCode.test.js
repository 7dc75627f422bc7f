import { parseCodeInput } from './oneTimeCode';

test.each(['123456', '123 456', ' 123-456\n', '١٢٣٤٥٦', '۱۲۳۴۵۶', '１２３４５６'])(
  'reads %j as 123456',
  (text) => {
    expect(parseCodeInput(text, '')).toBe('123456');
  },
);

test('replaces typed digits with a pasted whole code', () => {
  expect(parseCodeInput('98123 456', '98')).toBe('123456');
});

test('ignores a seventh digit', () => {
  expect(parseCodeInput('1234567', '123456')).toBe('123456');
});
