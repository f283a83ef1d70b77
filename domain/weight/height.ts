import { roundToDecimals } from './units';

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

export interface ImperialHeight {
  feet?: number;
  inches?: number;
}

export function convertToCm({ feet, inches }: ImperialHeight): number | undefined {
  if (feet === undefined && inches === undefined) return undefined;
  return roundToDecimals(((feet ?? 0) * INCHES_PER_FOOT + (inches ?? 0)) * CM_PER_INCH, 1);
}

export function splitFeet(heightCm: number | undefined): ImperialHeight {
  if (!heightCm) return {};
  const totalInches = roundToDecimals(heightCm / CM_PER_INCH, 1);
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: roundToDecimals(totalInches % INCHES_PER_FOOT, 1),
  };
}
