import type { SampleDay, SampleRecord } from '../sampleRecord';

export function generateRecords(days: SampleDay[]): SampleRecord[] {
  return days
    .filter((day, index) => day.flareStatus !== days[index - 1]?.flareStatus)
    .map(({ date, flareStatus }) => ({
      kind: 'flareChange',
      data: { at: `${date}T08:00:00`, flareStatus },
    }));
}
