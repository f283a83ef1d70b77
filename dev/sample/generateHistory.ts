import { readdirSync } from 'node:fs';
import type { FlareStatus } from '../../domain/records/kinds/profile';
import { addLocalDays, toLocalDate } from '../../domain/time/localTime';
import type { SampleDay, SampleRecord } from './sampleRecord';

const FLARE_CYCLE_DAYS = 300;

function getFlareStatus(daysAgo: number): FlareStatus {
  const cycleDay = daysAgo % FLARE_CYCLE_DAYS;
  if (cycleDay >= 55 && cycleDay < 80) return 'flare';
  return cycleDay >= 40 && cycleDay < 90 ? 'mild' : 'remission';
}

function listSampleDays(dayCount: number): SampleDay[] {
  const today = toLocalDate(new Date());
  return Array.from({ length: dayCount }, (_unused, index) => {
    const daysAgo = dayCount - index;
    const noise = Math.abs(Math.sin(daysAgo) * 10_000) % 1;
    return {
      date: addLocalDays(today, -daysAgo),
      daysAgo,
      flareStatus: getFlareStatus(daysAgo),
      noise,
    };
  });
}

/** Runs the `generateRecords` export of every file in `generators/` over the days before today. */
export async function generateHistory(dayCount: number): Promise<SampleRecord[]> {
  if (dayCount === 0) return [];
  const days = listSampleDays(dayCount);
  const generators = await Promise.all(
    readdirSync('dev/sample/generators').map(fileName => import(`./generators/${fileName}`)),
  );
  return generators.flatMap(generator => generator.generateRecords(days));
}
