import { toDialString } from './phone.helper';

test.each([
  ['+44 (0)20 7946 0123', '+442079460123'],
  ['(020) 7946-0123', '02079460123'],
  ['988', '988'],
])('dials "%s" as %s', (phone, expected) => {
  expect(toDialString(phone)).toBe(expected);
});
