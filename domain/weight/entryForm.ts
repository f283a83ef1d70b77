import { z } from 'zod';
import { defineText } from '../records/fields';
import { definePastDateTime } from '../records/pastDateTime';
import { MAX_NOTE_LENGTH, weightUnitSchema, type WeightUnit } from '../records/kinds/weight';
import type { LocalDateTime } from '../time/localTime';
import {
  POUNDS_PER_STONE,
  WEIGHT_LIMIT_TEXTS,
  convertFromKg,
  convertToKg,
  createMeasurement,
  getExactKg,
  isWithinWeightLimits,
  roundToDecimals,
  splitStones,
  type Measurement,
} from './units';

/** In kilograms for `kg`, and in pounds for both `lb` and `st`. */
export const STEP_SIZES: Record<WeightUnit, number> = { kg: 0.1, lb: 0.2, st: 0.5 };

/** The text of the weight boxes. It carries its unit, so a draft survives a change of unit. */
export interface WeightInput {
  unit: WeightUnit;
  mainText: string;
  /** Used only with stones. */
  poundsText: string;
}

export type EntryValues = { weight: WeightInput; at: LocalDateTime; note: string };

function parseDecimal(text: string): number {
  return /^\d+([.,]\d*)?$/.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;
}

function parseRemainderPounds({ poundsText }: WeightInput): number {
  return poundsText.trim() === '' ? 0 : parseDecimal(poundsText);
}

/** Returns the amount to one decimal, or NaN when the text is not a number. */
function parseWeightInput(input: WeightInput): number {
  const main = parseDecimal(input.mainText);
  const amount = input.unit === 'st' ? main * POUNDS_PER_STONE + parseRemainderPounds(input) : main;
  return roundToDecimals(amount, 1);
}

export function createWeightInput(kg: number | undefined, unit: WeightUnit): WeightInput {
  if (kg === undefined || Number.isNaN(kg)) return { unit, mainText: '', poundsText: '' };
  const amount = roundToDecimals(convertFromKg(kg, unit), 1);
  if (unit !== 'st') return { unit, mainText: amount.toFixed(1), poundsText: '' };
  const { stones, pounds } = splitStones(amount, 1);
  return { unit, mainText: String(stones), poundsText: String(pounds) };
}

export function toMeasurement(input: WeightInput): Measurement {
  return createMeasurement(parseWeightInput(input), input.unit);
}

export function getInputKg(input: WeightInput): number {
  return getExactKg(toMeasurement(input));
}

/** Returns `input` unchanged when the step would leave the limits. */
export function stepWeightInput(input: WeightInput, direction: 1 | -1): WeightInput {
  const kg = convertToKg(parseWeightInput(input) + direction * STEP_SIZES[input.unit], input.unit);
  return isWithinWeightLimits(kg) ? createWeightInput(kg, input.unit) : input;
}

function findInputError(input: WeightInput): string | undefined {
  if (input.unit === 'st' && parseDecimal(input.mainText) % 1 > 0)
    return 'Enter whole stones, and the rest in the pounds box.';
  if (input.unit === 'st' && parseRemainderPounds(input) >= POUNDS_PER_STONE)
    return 'Enter fewer than 14 pounds.';
  return isWithinWeightLimits(getInputKg(input))
    ? undefined
    : `Enter a weight from ${WEIGHT_LIMIT_TEXTS[input.unit]}.`;
}

const weightInputSchema = z
  .object({ unit: weightUnitSchema, mainText: z.string(), poundsText: z.string() })
  .superRefine((input, context) => {
    const message = findInputError(input);
    if (message) context.addIssue({ code: 'custom', message });
  });

export function createEntrySchema(
  getNow: () => LocalDateTime,
  savedAt?: LocalDateTime,
): z.ZodType<EntryValues, EntryValues> {
  return z.object({
    weight: weightInputSchema,
    at: definePastDateTime(getNow, savedAt),
    note: defineText(MAX_NOTE_LENGTH),
  });
}

export const agreedRangeSchema = z
  .object({ lower: weightInputSchema, upper: weightInputSchema })
  .refine(({ lower, upper }) => !(getInputKg(lower) >= getInputKg(upper)), {
    path: ['upper'],
    message: 'Enter a weight above the lower one.',
  });
