import { parseServerAddress } from './serverAddress';

test.each([
  ['help.northwind.example', 'https://help.northwind.example'],
  ['  HTTPS://Help.Northwind.example/ ', 'https://help.northwind.example'],
  ['ｈｅｌｐ．northwind.example\u200e', 'https://help.northwind.example'],
  ['help.northwind.example:8443', 'https://help.northwind.example:8443'],
  ['https://help.northwind.example/password?token=ABC', 'https://help.northwind.example'],
  ['http://localhost:8080', 'http://localhost:8080'],
])('reads %j as %s', (text, expectedUrl) => {
  expect(parseServerAddress(text)).toBe(expectedUrl);
});

test.each(['', 'two words', 'sam@northwind.example', 'ftp://help.northwind.example'])(
  'refuses %j',
  (text) => {
    expect(parseServerAddress(text)).toBeNull();
  },
);
