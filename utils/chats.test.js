import { getPagePath } from './chats';

test.each([
  ['https://shop.example', '/'],
  ['http://localhost:8080/help/returns', '/help/returns'],
  ['https://shop.example/caf%C3%A9', '/café'],
  ['https://shop.example/caf%E9', '/caf%E9'],
])('the path of %s is %s', (pageUrl, expectedPath) => {
  expect(getPagePath(pageUrl)).toBe(expectedPath);
});
