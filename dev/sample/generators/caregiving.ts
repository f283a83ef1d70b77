import type { CycleNote } from '../../../domain/records/kinds/caregiving';
import type { SampleDay, SampleRecord } from '../sampleRecord';

const CYCLE_LENGTH_DAYS = 28;

const CARE_PLAN_TEXT = [
  'On a bad day I need the bathroom kept free, a hot water bottle and plain food such as rice or soup.',
  'Please ask before cancelling plans for me. I often feel better by the afternoon.',
  'My hospital bag is in the hall cupboard.',
].join('\n\n');

const NOTES_BY_CYCLE_DAY: Record<number, Omit<CycleNote, 'at'> | undefined> = {
  8: { phase: 'before', note: 'Bloated, and two more trips to the toilet than usual.' },
  5: { phase: 'during', note: 'Cramps and loose stools in the morning. Heat helped.' },
};

export function generateRecords(days: SampleDay[]): SampleRecord[] {
  const cycleNotes = days.flatMap(({ date, daysAgo }): SampleRecord[] => {
    const note = NOTES_BY_CYCLE_DAY[daysAgo % CYCLE_LENGTH_DAYS];
    return note ? [{ kind: 'cycleNote', data: { at: `${date}T20:00:00`, ...note } }] : [];
  });
  const updatedAt = `${days[days.length - 1].date}T19:00:00`;
  return [
    { kind: 'carePlan', id: 'carePlan', data: { text: CARE_PLAN_TEXT, updatedAt } },
    ...cycleNotes,
  ];
}
