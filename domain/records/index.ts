import type { z } from 'zod';
import type { KindDefinition, KindDefinitions } from './kindDefinition';
import { aiModuleKinds } from './kinds/aiModules';
import { caregivingKinds } from './kinds/caregiving';
import { dailyCareKinds } from './kinds/dailyCare';
import { foodKinds } from './kinds/food';
import { mindKinds } from './kinds/mind';
import { profileKinds } from './kinds/profile';
import { weightKinds } from './kinds/weight';

const definitions = {
  ...profileKinds,
  ...foodKinds,
  ...weightKinds,
  ...mindKinds,
  ...dailyCareKinds,
  ...aiModuleKinds,
  ...caregivingKinds,
};

export type RecordKind = keyof typeof definitions;
export type RecordData<Kind extends RecordKind> = z.infer<(typeof definitions)[Kind]['schema']>;

type IndexedField<Kind extends RecordKind> = (typeof definitions)[Kind] extends {
  indexedFields: readonly (infer Field)[];
}
  ? Field
  : never;

/** The part of a record that the local index holds. */
export type IndexedData<Kind extends RecordKind> = Pick<
  RecordData<Kind>,
  ('at' | IndexedField<Kind>) & keyof RecordData<Kind>
>;

export const KIND_DEFINITIONS: Record<RecordKind, KindDefinition> = definitions;
export const RECORD_KINDS = Object.keys(definitions) as RecordKind[];
export const ESSENTIAL_KINDS = RECORD_KINDS.filter(kind => KIND_DEFINITIONS[kind].isEssential);

/** Returns undefined for a kind that a newer app version wrote. */
export function findKindDefinition(kind: string): KindDefinition | undefined {
  return (definitions as KindDefinitions)[kind];
}
