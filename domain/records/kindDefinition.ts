import type { z } from 'zod';

export interface KindDefinition {
  /** Validates writes on the phone and generates the kind's block in firestore.rules. */
  schema: z.ZodObject;
  /** String-array fields that merge item by item, so concurrent additions survive. */
  setFields?: readonly string[];
  /** Field that partitions the local index. Defaults to the month of the `at` field. */
  partitionField?: string;
  /** Small fields copied into the local index. They are stored by position, so never change the list. */
  indexedFields?: readonly string[];
  /** Downloaded before the history on a new phone. Only for kinds with few records. */
  isEssential?: boolean;
  /** Condition under which an active caregiver may read the kind. Private when omitted. */
  caregiverAccess?: 'always' | 'shareMeds' | 'shareSymptoms';
}

export type KindDefinitions = Record<string, KindDefinition>;
