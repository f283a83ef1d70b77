import type { WeightUnit } from '../../../domain/records/kinds/weight';
import { LOW_BMI } from '../../../domain/weight/bmi';
import type { Drop, LossFinding } from '../../../domain/weight/lossWatch.type';
import { formatDifference, formatWeight } from '../../../domain/weight/units';
import type { WeightPreferences } from '../../types/weight.type';
import { formatDate } from '../format.helper';

function formatDropSize({ kg, percent }: Drop, unit: WeightUnit): string {
  return `${formatDifference(kg, unit)} (${percent.toFixed(1)}%)`;
}

export function describeRapidDrop(drop: Drop, preferences: WeightPreferences): string {
  if (preferences.areNumbersHidden) return describeDrop(drop, preferences);
  return `Your weight is ${formatDropSize(drop, preferences.unit)} lower than on ${formatDate(drop.baseline.at)}.`;
}

function describeDrop(drop: Drop, { unit, areNumbersHidden }: WeightPreferences): string {
  const { baseline, latest } = drop;
  if (areNumbersHidden)
    return `Your weight is noticeably lower than on ${formatDate(baseline.at)}.`;
  return (
    `Your weight has gone from ${formatWeight(baseline.kg, unit)} on ${formatDate(baseline.at)} ` +
    `to ${formatWeight(latest.kg, unit)} on ${formatDate(latest.at)}. ` +
    `That is ${formatDropSize(drop, unit)} lower.`
  );
}

export function describeLoss(
  { drop, lowBmi }: LossFinding,
  preferences: WeightPreferences,
): string {
  const bmiText = preferences.areNumbersHidden
    ? 'Your weight is low for your height.'
    : `Your BMI is ${lowBmi?.toFixed(1)}, which is under ${LOW_BMI}.`;
  return [drop && describeDrop(drop, preferences), lowBmi && bmiText].filter(Boolean).join(' ');
}
