import { normalisePhone, toDialString } from './phone.helper';

test.each([
  ['+44 (0)20 7946 0123', '+442079460123'],
  ['(020) 7946-0123', '02079460123'],
  ['988', '988'],
])('dials "%s" as %s', (phone, expected) => {
  expect(toDialString(phone)).toBe(expected);
});

test('a number pasted from a contacts app becomes ASCII', () => {
  expect(normalisePhone('\u202a+44\u00a07700\u2011900456\u202c')).toBe('+44 7700-900456');
});
