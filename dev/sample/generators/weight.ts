import { createMeasurement, roundToDecimals } from '../../../domain/weight/units';
import type { SampleDay, SampleRecord } from '../sampleRecord';

const TARGET_KG_BY_STATUS = { remission: 64.5, mild: 62.5, flare: 58 };
const DAILY_ADJUSTMENT_RATE = 0.04;
const NOISE_RANGE_KG = 0.8;

/** Two readings a week, which fall during a flare and recover after it. */
export function generateRecords(days: SampleDay[]): SampleRecord[] {
  const records: SampleRecord[] = [];
  let underlyingKg = TARGET_KG_BY_STATUS.remission;
  for (const { date, daysAgo, flareStatus, noise } of days) {
    underlyingKg += (TARGET_KG_BY_STATUS[flareStatus] - underlyingKg) * DAILY_ADJUSTMENT_RATE;
    if (daysAgo % 7 !== 1 && daysAgo % 7 !== 4) continue;
    const kg = roundToDecimals(underlyingKg + (noise - 0.5) * NOISE_RANGE_KG, 1);
    const note = daysAgo % 91 === 4 ? { note: 'Clinic scales' } : {};
    records.push({
      kind: 'weight',
      data: { at: `${date}T07:30:00`, ...createMeasurement(kg, 'kg'), ...note },
    });
  }
  return records;
}
