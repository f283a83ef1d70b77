import type { LocalDate, LocalDateTime } from '../../../domain/time/localTime';
import type { Bmi } from '../../../domain/weight/bmi';
import { hasKnownTime, type WeightPoint } from '../../../domain/weight/reading';
import { formatDifference, formatWeight } from '../../../domain/weight/units';
import type { WeightPreferences } from '../../types/weight.type';
import { formatDate, formatRelativeDate, formatRelativeDateTime } from '../format.helper';

export function formatVisibleWeight(kg: number, preferences: WeightPreferences): string {
  return preferences.areNumbersHidden ? 'Reading' : formatWeight(kg, preferences.unit);
}

export function formatReadingTime(at: LocalDateTime, today: LocalDate): string {
  return hasKnownTime(at) ? formatRelativeDateTime(at, today) : formatRelativeDate(at, today);
}

export function formatAgreedRange({ agreedRange, unit }: WeightPreferences): string | undefined {
  return (
    agreedRange &&
    `${formatWeight(agreedRange.minKg, unit)} to ${formatWeight(agreedRange.maxKg, unit)}`
  );
}

export function formatBmi({ value, band }: Bmi): string {
  return band ? `${value.toFixed(1)}, ${band} the usual adult range` : value.toFixed(1);
}

export function describeOutlier(
  reading: WeightPoint,
  reference: WeightPoint,
  { unit, areNumbersHidden }: WeightPreferences,
): string {
  const date = formatDate(reference.at);
  if (areNumbersHidden) return `That is quite different from your reading on ${date}.`;
  const difference = formatDifference(reading.kg - reference.kg, unit);
  const direction = reading.kg < reference.kg ? 'lower' : 'higher';
  return `${formatWeight(reading.kg, unit)} is ${difference} ${direction} than your reading of ${formatWeight(reference.kg, unit)} on ${date}.`;
}
