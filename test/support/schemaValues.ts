import { KIND_DEFINITIONS } from '../../domain/records';
import { toJsonSchema } from '../../rules/fieldConditions';

const PATTERN_EXAMPLES = [
  '2026-12-31T23:59:59',
  '2026-12-31',
  '23:59',
  'GB',
  '+44 (0)20 7946-0123',
];

function findPatternExample(pattern) {
  const example = PATTERN_EXAMPLES.find(candidate => new RegExp(pattern).test(candidate));
  if (!example) throw new Error(`PATTERN_EXAMPLES has no match for ${pattern}`);
  return example;
}

function createBoundaryValue(schema, bound, character) {
  const isMax = bound === 'max';
  if (schema.enum) return schema.enum.at(isMax ? -1 : 0);
  if (schema.pattern) return findPatternExample(schema.pattern);
  switch (schema.type) {
    case 'boolean':
      return isMax;
    case 'string':
      return character.repeat(isMax ? schema.maxLength : (schema.minLength ?? 0));
    case 'array':
      return Array(isMax ? schema.maxItems : (schema.minItems ?? 0)).fill(
        // Maximal nested objects could exceed Firestore's document size.
        createBoundaryValue(
          schema.items,
          schema.items.type === 'object' ? 'min' : bound,
          character,
        ),
      );
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties)
          .filter(([field]) => isMax || schema.required?.includes(field))
          .map(([field, fieldSchema]) => [
            field,
            createBoundaryValue(fieldSchema, bound, character),
          ]),
      );
    default:
      return isMax ? schema.maximum : schema.minimum;
  }
}

function createOutOfRangeValue(schema) {
  if (schema.enum || schema.pattern || schema.type === 'boolean') return 'invalid value';
  if (schema.type === 'string') return 'x'.repeat(2 * schema.maxLength + 1);
  if (schema.type === 'array')
    return Array(schema.maxItems + 1).fill(createBoundaryValue(schema.items, 'min', 'x'));
  return schema.type === 'object' ? { unknownField: 1 } : schema.maximum + 1;
}

/** Valid data for `kind` with every field at its `min` or `max` bound. */
export function createBoundaryData(kind, bound, character = 'x') {
  return createBoundaryValue(toJsonSchema(KIND_DEFINITIONS[kind].schema), bound, character);
}

/** Returns [description, data] pairs, each of which violates the schema of `kind` in one way. */
export function listInvalidData(kind) {
  const schema = toJsonSchema(KIND_DEFINITIONS[kind].schema);
  const valid = createBoundaryData(kind, 'min');
  const omitField = omitted =>
    Object.fromEntries(Object.entries(valid).filter(([field]) => field !== omitted));
  return [
    ['unknown field', { ...valid, role: 'admin' }],
    ...(schema.required ?? []).map(field => [`missing ${field}`, omitField(field)]),
    ...Object.entries(schema.properties).map(([field, fieldSchema]) => [
      `invalid ${field}`,
      { ...valid, [field]: createOutOfRangeValue(fieldSchema) },
    ]),
  ];
}
