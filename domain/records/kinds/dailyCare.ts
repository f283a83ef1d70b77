import { z } from 'zod';
import {
  defineInteger,
  defineList,
  defineRequiredText,
  defineText,
  localDateSchema,
  localDateTimeSchema,
  recordIdSchema,
  timeOfDaySchema,
} from '../fields';
import type { KindDefinitions } from '../kindDefinition';

export const MAX_STOOL_COUNT = 40;
export const MAX_TIME_COUNT = 12;
export const MAX_DOSE_STEP_COUNT = 40;
export const MAX_HISTORY_COUNT = 500;

export const symptomSchema = z.object({
  at: localDateTimeSchema,
  stoolCount: defineInteger(0, MAX_STOOL_COUNT),
  bristol: defineInteger(1, 7).optional(),
  pain: defineInteger(0, 10),
  blood: z.boolean(),
  urgency: defineInteger(0, 10),
  fatigue: defineInteger(0, 10),
  note: defineText(2000),
});

const scheduleSchema = z.object({
  type: z.enum(['daily', 'weekdays', 'interval', 'asNeeded']),
  /** For `weekdays`: 0 is Sunday. */
  weekdays: defineList(defineInteger(0, 6), 7).optional(),
  /** For `interval`: days between doses, counted from `anchorDate`. */
  intervalDays: defineInteger(1, 366).optional(),
  anchorDate: localDateSchema.optional(),
});

const regimenSchema = z.object({
  dose: defineText(80),
  times: defineList(timeOfDaySchema, MAX_TIME_COUNT),
  schedule: scheduleSchema,
  doseSteps: defineList(
    z.object({ from: localDateSchema, dose: defineRequiredText(80) }),
    MAX_DOSE_STEP_COUNT,
  ),
  active: z.boolean(),
  startDate: localDateSchema,
  /** Last day of the course. Deactivating a medication sets it. */
  endDate: localDateSchema.optional(),
});

export const medicationSchema = z.object({
  name: defineRequiredText(120, 'Enter the name of the medicine.'),
  registryId: defineText(60).optional(),
  ...regimenSchema.shape,
  /** A dose that would already have been missed at this time is not listed. */
  trackedFrom: localDateTimeSchema.optional(),
  /** Superseded regimens, oldest first, so that an edit never changes past doses. */
  history: defineList(regimenSchema.extend({ until: localDateTimeSchema }), MAX_HISTORY_COUNT),
});

const doseLogSchema = z.object({
  /** The scheduled time. Pending and missed doses are derived from the clock, never stored. */
  at: localDateTimeSchema,
  medicationId: recordIdSchema,
  status: z.enum(['taken', 'skipped']),
  loggedAt: localDateTimeSchema,
  /** The amount that was shown when the dose was logged. */
  dose: defineText(80).optional(),
});

export const infusionSchema = z.object({
  at: localDateTimeSchema,
  site: defineText(120),
  note: defineText(2000),
  drug: defineText(120),
  drugStoppedOn: localDateSchema.optional(),
  reminderSet: z.boolean(),
});

export const eimSchema = z.object({
  at: localDateTimeSchema,
  area: z.enum(['joints', 'skin', 'eyes', 'mouth', 'liver', 'other'], 'Choose an area.'),
  severity: defineInteger(0, 10),
  note: defineText(2000),
  photoKey: defineText(200).optional(),
});

export const dailyCareKinds = {
  symptom: { schema: symptomSchema, caregiverAccess: 'shareSymptoms' },
  medication: { schema: medicationSchema, caregiverAccess: 'shareMeds', isEssential: true },
  doseLog: { schema: doseLogSchema },
  infusion: { schema: infusionSchema, caregiverAccess: 'shareMeds', isEssential: true },
  eim: { schema: eimSchema, partitionField: 'area' },
} satisfies KindDefinitions;

export type Medication = z.infer<typeof medicationSchema>;
export type Infusion = z.infer<typeof infusionSchema>;
export type Symptom = z.infer<typeof symptomSchema>;
export type Regimen = z.infer<typeof regimenSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
export type DoseLog = z.infer<typeof doseLogSchema>;
export type Eim = z.infer<typeof eimSchema>;
