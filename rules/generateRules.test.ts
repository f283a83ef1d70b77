import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { buildCondition, toJsonSchema } from './fieldConditions';
import { generateRules } from './generateRules';

test('firestore.rules matches the record schemas (run `npm run build:rules`)', () => {
  expect(readFileSync('firestore.rules', 'utf8')).toBe(generateRules());
});

test.each([
  ['string', z.string()],
  ['integer', z.int()],
  ['array', z.array(z.boolean())],
])('an unbounded %s field is rejected', (_type, schema) => {
  expect(() => buildCondition(toJsonSchema(schema), 'data.field')).toThrow(
    'data.field must declare its bounds',
  );
});
