import isEqual from 'fast-deep-equal';
import type { z } from 'zod';
import { DisplayableError } from '../errors';
import type { FieldMap } from './envelope';
import { KIND_DEFINITIONS, type RecordKind } from './index';

/**
 * Validates and normalises `data`. Fields equal to those in `trusted` are passed through,
 * so that fields and enum values from a newer app version survive an edit.
 */
export function validateFields(kind: RecordKind, data: FieldMap, trusted?: FieldMap): FieldMap {
  const validated: FieldMap = { ...trusted };
  for (const [field, schema] of Object.entries<z.ZodType>(KIND_DEFINITIONS[kind].schema.shape)) {
    if (trusted && isEqual(trusted[field], data[field])) continue;
    const result = schema.safeParse(data[field]);
    if (!result.success) {
      const [issue] = result.error.issues;
      throw new DisplayableError(
        `Field ${kind}.${field} failed validation: ${issue.code}`,
        issue.message,
      );
    }
    validated[field] = result.data;
  }
  // Serialising drops undefined values at every depth, which Firestore rejects.
  return JSON.parse(JSON.stringify(validated));
}
