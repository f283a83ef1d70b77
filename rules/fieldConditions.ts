import { z } from 'zod';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

// zod counts code points while rules count UTF-16 code units, of which a code point has at most two.
const CODE_UNITS_PER_CODE_POINT = 2;

export function toJsonSchema(schema: z.ZodType): JsonSchema {
  return z.toJSONSchema(schema);
}

export function formatList(values: readonly unknown[]): string {
  return `[${values.map(value => (typeof value === 'string' ? `'${value}'` : value)).join(', ')}]`;
}

function requireBound(bound: number | undefined, path: string): number {
  if (bound === undefined || Math.abs(bound) === Number.MAX_SAFE_INTEGER) {
    throw new Error(`The schema of ${path} must declare its bounds with min and max`);
  }
  return bound;
}

function buildStringCondition(schema: JsonSchema, path: string): string {
  if (schema.pattern) return `${path}.matches('${schema.pattern.replaceAll('\\', '\\\\')}')`;
  return `isString(${path}, ${schema.minLength ?? 0}, ${requireBound(schema.maxLength, path) * CODE_UNITS_PER_CODE_POINT})`;
}

// Rules have no loops, so items are checked only where one list operation covers them all.
function buildListCondition(schema: JsonSchema, path: string): string {
  const item = schema.items as JsonSchema;
  if (item.type === 'array') throw new Error(`${path} is a nested array, which Firestore rejects`);
  const maxItems = requireBound(schema.maxItems, path);
  const sizeCondition = `isList(${path}, ${schema.minItems ?? 0}, ${maxItems})`;
  if (item.enum) return `${sizeCondition} && ${path}.hasOnly(${formatList(item.enum)})`;
  if (item.maxLength) {
    return `${sizeCondition} && ${path}.join('').size() <= ${maxItems * item.maxLength * CODE_UNITS_PER_CODE_POINT}`;
  }
  return sizeCondition;
}

function buildMapCondition(schema: JsonSchema, path: string): string {
  const fields = Object.entries(schema.properties ?? {});
  const fieldConditions = fields.map(([field, fieldSchema]) => {
    const condition = buildCondition(fieldSchema as JsonSchema, `${path}.${field}`);
    return schema.required?.includes(field)
      ? condition
      : `(!('${field}' in ${path}) || (${condition}))`;
  });
  return [
    `${path}.keys().hasOnly(${formatList(fields.map(([field]) => field))})`,
    ...fieldConditions,
  ].join('\n        && ');
}

/** Translates a JSON Schema into a security-rules expression over the value at `path`. */
export function buildCondition(schema: JsonSchema, path: string): string {
  if (schema.enum) return `${path} in ${formatList(schema.enum)}`;
  switch (schema.type) {
    case 'boolean':
      return `${path} is bool`;
    case 'integer':
    case 'number': {
      const functionName = schema.type === 'integer' ? 'isInteger' : 'isNumber';
      return `${functionName}(${path}, ${requireBound(schema.minimum, path)}, ${requireBound(schema.maximum, path)})`;
    }
    case 'string':
      return buildStringCondition(schema, path);
    case 'array':
      return buildListCondition(schema, path);
    case 'object':
      return buildMapCondition(schema, path);
    default:
      throw new Error(`The schema type of ${path} has no security-rules equivalent`);
  }
}
