import { MAX_KG, MIN_KG, type WeightEntry, type WeightUnit } from '../records/kinds/weight';

const KG_PER_POUND = 0.45359237;
export const POUNDS_PER_STONE = 14;

export const WEIGHT_LIMIT_TEXTS: Record<WeightUnit, string> = {
  kg: `${MIN_KG} to ${MAX_KG} kg`,
  lb: '44.1 to 881.8 lb',
  st: '3 st 3 lb to 62 st 13 lb',
};

export type Measurement = Pick<WeightEntry, 'kg' | 'enteredValue' | 'enteredUnit'>;

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

/** In this module an amount is in kilograms for `kg`, and in pounds for both `lb` and `st`. */
export function convertToKg(amount: number, unit: WeightUnit): number {
  return unit === 'kg' ? amount : amount * KG_PER_POUND;
}

export function convertFromKg(kg: number, unit: WeightUnit): number {
  return unit === 'kg' ? kg : kg / KG_PER_POUND;
}

export function isWithinWeightLimits(kg: number): boolean {
  return kg >= MIN_KG && kg <= MAX_KG;
}

export function createMeasurement(amount: number, unit: WeightUnit): Measurement {
  const enteredValue = roundToDecimals(amount, 2);
  return {
    kg: roundToDecimals(convertToKg(enteredValue, unit), 1),
    enteredValue,
    enteredUnit: unit === 'kg' ? 'kg' : 'lb',
  };
}

export function getExactKg({ enteredValue, enteredUnit }: Omit<Measurement, 'kg'>): number {
  return convertToKg(enteredValue, enteredUnit);
}

/** Rounds before dividing, so the remainder is never 14 pounds. */
export function splitStones(
  totalPounds: number,
  decimalCount: number,
): { stones: number; pounds: number } {
  const rounded = roundToDecimals(totalPounds, decimalCount);
  return {
    stones: Math.floor(rounded / POUNDS_PER_STONE),
    pounds: roundToDecimals(rounded % POUNDS_PER_STONE, decimalCount),
  };
}

/** Formats the size of a change, without a sign. Users of stones get pounds. */
export function formatDifference(kg: number, unit: WeightUnit): string {
  const amount = roundToDecimals(convertFromKg(Math.abs(kg), unit), 1);
  return `${amount.toFixed(1)} ${unit === 'kg' ? 'kg' : 'lb'}`;
}

export function formatWeight(kg: number, unit: WeightUnit): string {
  if (unit !== 'st') return formatDifference(kg, unit);
  const totalPounds = convertFromKg(kg, unit);
  // A typed tenth of a pound is shown; a converted or averaged value gets whole pounds.
  const isExactTenth = roundToDecimals(totalPounds, 1) === roundToDecimals(totalPounds, 6);
  const { stones, pounds } = splitStones(totalPounds, isExactTenth ? 1 : 0);
  return `${stones} st ${pounds} lb`;
}

function prefixSign(value: number, magnitudeText: string): string {
  if (parseFloat(magnitudeText) === 0) return magnitudeText;
  return `${value < 0 ? '−' : '+'}${magnitudeText}`;
}

export function formatChange(kg: number, unit: WeightUnit): string {
  return prefixSign(kg, formatDifference(kg, unit));
}

export function formatPercentChange(percent: number): string {
  return prefixSign(percent, `${Math.abs(percent).toFixed(1)}%`);
}
