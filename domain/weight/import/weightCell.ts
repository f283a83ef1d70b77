import { POUNDS_PER_STONE, createMeasurement, type Measurement } from '../units';
import type { FileUnit } from './import.type';
import { findUnit } from './vocabulary';

const MAX_CELL_LENGTH = 40;
const GRAMS_PER_KG = 1000;
const JIN_PER_KG = 2;

const NUMBER_PATTERN = /^(\d+(?:[.,]\d*)?(?:e\+?\d+)?)\s*([^\d\s.,]*)\.?$/i;
const STONES_PATTERN =
  /^(\d{1,2})\s*(st\.?|stones?|[-:' ]),?\s*(\d{1,2}(?:[.,]\d+)?)\s*(?:lbs?\.?|pounds?)?$/i;

interface WeightCell {
  value: number;
  /** Set when the cell itself states it. */
  unit?: FileUnit;
}

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Accepts "72,4", "159.6 lbs" and "11 st 4 lb", and "11-4" when `columnUnit` is stones. */
export function parseWeightCell(text: string, columnUnit?: FileUnit): WeightCell | undefined {
  if (text.length > MAX_CELL_LENGTH) return undefined;
  const decimalText = text.replace(/ ?½/, '.5');
  const numberMatch = NUMBER_PATTERN.exec(decimalText);
  if (numberMatch) {
    const [, numberText, suffix] = numberMatch;
    const unit = suffix === '' ? undefined : findUnit(suffix.toLowerCase());
    if (suffix !== '' && !unit) return undefined;
    const hasThousandsSeparator =
      (unit ?? columnUnit) === 'g' && /^\d{2,3}[.,]\d{3}$/.test(numberText);
    return { value: parseDecimal(numberText) * (hasThousandsSeparator ? 1000 : 1), unit };
  }

  const stonesMatch = STONES_PATTERN.exec(decimalText);
  if (!stonesMatch) return undefined;
  const [, stonesText, separator, poundsText] = stonesMatch;
  const pounds = parseDecimal(poundsText);
  if (pounds > POUNDS_PER_STONE || (separator.length === 1 && columnUnit !== 'st'))
    return undefined;
  return { value: Number(stonesText) + pounds / POUNDS_PER_STONE, unit: 'st' };
}

export function convertFileValue(value: number, unit: FileUnit): Measurement {
  if (unit === 'g') return createMeasurement(value / GRAMS_PER_KG, 'kg');
  if (unit === 'jin') return createMeasurement(value / JIN_PER_KG, 'kg');
  return createMeasurement(unit === 'st' ? value * POUNDS_PER_STONE : value, unit);
}

/** People write 10 st 11 lb as 10.11. True decimals would also have two-digit fractions above 13. */
export function mayBeStonesPointPounds(stoneTexts: string[]): boolean {
  const fractions = stoneTexts.flatMap(text => /^\d+[.,](\d\d+)/.exec(text)?.[1] ?? []);
  return (
    fractions.some(fraction => Number(fraction) >= 10) &&
    fractions.every(fraction => Number(fraction) < POUNDS_PER_STONE)
  );
}
