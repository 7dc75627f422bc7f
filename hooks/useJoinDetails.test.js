import { renderHookWithProviders } from '../test/render';
import { isolateText } from '../utils/bidi';
import { useJoinDetails } from './useJoinDetails';

test.each([
  ['en', ['Tuesday', '3 meetings'], 'Tuesday · 3 meetings'],
  ['ar', ['الثلاثاء', '٣ اجتماعات'], `${isolateText('الثلاثاء')}، ${isolateText('٣ اجتماعات')}`],
])('joins details with the separator of %s', (language, parts, expected) => {
  const { result } = renderHookWithProviders(useJoinDetails, { language });

  expect(result.current(parts)).toBe(expected);
});
