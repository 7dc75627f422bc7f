import { createMailtoUrl, createTelUrl } from './contactUrls';

test('an email address cannot add a mailto header', () => {
  expect(createMailtoUrl('maya?bcc=sam@brightline.example')).toBe(
    'mailto:maya%3Fbcc%3Dsam@brightline.example',
  );
});

test.each([
  ['+1 (415) 555-0142', 'tel:+14155550142'],
  ['030 1234 ext. 56', 'tel:0301234,56'],
])('%s dials %s', (phoneNumber, expectedUrl) => {
  expect(createTelUrl(phoneNumber)).toBe(expectedUrl);
});
