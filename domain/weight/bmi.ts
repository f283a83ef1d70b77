import type { Profile } from '../records/kinds/profile';
import type { LocalDate } from '../time/localTime';
import { roundToDecimals } from './units';

export const LOW_BMI = 18.5;
const HIGH_BMI = 25;
const ADULT_AGE = 18;

export type BodyProfile = Pick<Profile, 'heightCm' | 'birthYear' | 'isPregnant'>;

export interface Bmi {
  value: number;
  /** Undefined under 18 and in pregnancy, where the adult bands mislead. */
  band?: 'below' | 'within' | 'above';
}

function areAdultBandsApplicable(body: BodyProfile, today: LocalDate): boolean {
  // Someone who turns 18 this year may still be 17.
  const mayBeMinor =
    body.birthYear !== undefined && Number(today.slice(0, 4)) - body.birthYear <= ADULT_AGE;
  return !mayBeMinor && !body.isPregnant;
}

export function computeBmi(kg: number, body: BodyProfile, today: LocalDate): Bmi | undefined {
  if (body.heightCm === undefined) return undefined;
  const value = roundToDecimals(kg / (body.heightCm / 100) ** 2, 1);
  if (!areAdultBandsApplicable(body, today)) return { value };
  if (value < LOW_BMI) return { value, band: 'below' };
  return { value, band: value < HIGH_BMI ? 'within' : 'above' };
}
