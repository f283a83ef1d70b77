import { z } from 'zod';
import type { RecordData, RecordKind } from '../records';
import type { Infusion, Medication } from '../records/kinds/dailyCare';
import { profileSchema } from '../records/kinds/profile';
import { addLocalDays, type LocalDate } from '../time/localTime';

export const INVITATION_LIFETIME_DAYS = 7;
export const SHARED_SYMPTOM_DAYS = 14;
export const ACCESS_REMOVED_MESSAGE = 'Access removed.';

export const sharingSchema = z.object({ shareMeds: z.boolean(), shareSymptoms: z.boolean() });

/**
 * The profile fields that every caregiver sees. Rules cannot hide a field, so the server picks
 * them from the profile on each request. No copy is stored, so none can be out of date.
 */
export const careSummarySchema = profileSchema.pick({
  displayName: true,
  diagnosis: true,
  allergies: true,
  doctorName: true,
  doctorPhone: true,
  emergencyName: true,
  emergencyPhone: true,
});

export type Sharing = z.infer<typeof sharingSchema>;
export type CareSummary = z.infer<typeof careSummarySchema>;

/** Lists one patient's records of `kind`, newest first, dated `from` or later. */
export type RecordReader = <Kind extends RecordKind>(
  kind: Kind,
  from?: LocalDate,
) => Promise<RecordData<Kind>[]>;

export interface SharedRecords {
  carePlan?: RecordData<'carePlan'>;
  /** Undefined without `shareMeds`. */
  treatments?: { medications: Medication[]; infusions: Infusion[] };
  /** Undefined without `shareSymptoms`. */
  symptoms?: RecordData<'symptom'>[];
}

/** The source of the caregiver's screen, the patient's preview and the Q&A context. */
export async function loadSharedRecords(
  readRecords: RecordReader,
  { shareMeds, shareSymptoms }: Sharing,
  today: LocalDate,
): Promise<SharedRecords> {
  const [[carePlan], medications, infusions, symptoms] = await Promise.all([
    readRecords('carePlan'),
    shareMeds ? readRecords('medication') : undefined,
    shareMeds ? readRecords('infusion') : undefined,
    shareSymptoms
      ? readRecords('symptom', addLocalDays(today, 1 - SHARED_SYMPTOM_DAYS))
      : undefined,
  ]);
  return { carePlan, treatments: medications && infusions && { medications, infusions }, symptoms };
}
