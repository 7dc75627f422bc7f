import { getInitials } from './initials';

test.each([
  ['Maya Okafor', 'MO'],
  ['  élodie van der berg ', 'ÉB'],
  ['Cher', 'C'],
  ['"Sam" (Billing)', 'SB'],
  ['ليلى حداد', 'ل'],
  ['田中 愛子', '田'],
  ['🙂', ''],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
