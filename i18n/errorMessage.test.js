import { getErrorMessage } from './errorMessage';
import i18n from './index';

test('finds a code in any namespace and interpolates the details', () => {
  i18n.addResource('en', 'chats', 'errors.sample_limit', 'At most {{limit, number}}.');

  expect(getErrorMessage({ status: 400, code: 'sample_limit', details: { limit: 5000 } })).toBe(
    'At most 5,000.',
  );
});

test('takes a code that two namespaces define from the preferred one', () => {
  i18n.addResource('en', 'calendar', 'errors.sample_conflict', 'The meeting changed.');
  i18n.addResource('en', 'ticket', 'errors.sample_conflict', 'The ticket changed.');

  expect(getErrorMessage({ code: 'sample_conflict' }, 'ticket')).toBe('The ticket changed.');
});

test.each([
  [{ status: 403, code: 'unlisted_code' }, /don’t have permission/],
  [{ status: 502, code: 'unexpected_response' }, /server ran into a problem/],
  [new TypeError('undefined is not a function'), /Something went wrong/],
  [undefined, /Something went wrong/],
])('gives %j a general message', (error, expected) => {
  expect(getErrorMessage(error)).toMatch(expected);
});
