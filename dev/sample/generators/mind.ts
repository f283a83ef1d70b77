import type { Mood, ThoughtRecord } from '../../../domain/records/kinds/mind';
import type { FlareStatus } from '../../../domain/records/kinds/profile';
import type { SampleDay, SampleRecord } from '../sampleRecord';

const MOODS_BY_STATUS: Record<FlareStatus, Mood[]> = {
  remission: ['good', 'good', 'tired', 'good', 'anxious'],
  mild: ['tired', 'anxious', 'good'],
  flare: ['low', 'tired', 'anxious', 'ashamed'],
};

const THOUGHTS: Omit<ThoughtRecord, 'at'>[] = [
  {
    situation: 'I cancelled dinner because of cramps.',
    feeling: 'guilty',
    strengthBefore: 75,
    thought: 'They must be fed up with me. I always let people down.',
    traps: ['mindReading', 'overgeneralising'],
    evidenceFor: 'It is the second time this month.',
    evidenceAgainst: 'They suggested another date straight away.',
    balancedThought: 'I was ill, and I told them. They still want to see me.',
    strengthAfter: 35,
  },
  {
    situation: 'I left a meeting twice for the toilet.',
    feeling: 'ashamed',
    strengthBefore: 80,
    thought: "Everyone thinks I'm unprofessional.",
    traps: ['mindReading', 'labelling'],
    evidenceFor: 'One person looked up.',
    evidenceAgainst: 'My manager thanked me for the report afterwards.',
    balancedThought: 'I stepped out, came back and did my job.',
    strengthAfter: 50,
  },
  {
    situation: 'I slept through most of Saturday.',
    feeling: 'sad',
    strengthBefore: 60,
    thought: 'I should be able to do more by now.',
    traps: ['shoulds'],
    evidenceFor: '',
    evidenceAgainst: 'My nurse said that fatigue often lingers.',
    balancedThought: 'I wish I had more energy. Resting was what my body needed.',
    strengthAfter: 45,
  },
];

function generateDayRecords({ date, daysAgo, flareStatus, noise }: SampleDay): SampleRecord[] {
  const records: SampleRecord[] = [];
  if (noise > 0.35) {
    const moods = MOODS_BY_STATUS[flareStatus];
    records.push({
      kind: 'moodCheckIn',
      data: { at: `${date}T20:15:00`, mood: moods[daysAgo % moods.length], flareStatus },
    });
  }
  if (daysAgo % 9 === 1) {
    records.push({
      kind: 'breathingSession',
      data: {
        at: `${date}T22:30:00`,
        exercise: noise > 0.5 ? 'belly' : 'box',
        durationSeconds: 180,
        calmBefore: 2,
        calmAfter: noise > 0.3 ? 4 : 3,
      },
    });
  }
  if (daysAgo % 13 === 3) {
    records.push({
      kind: 'thoughtRecord',
      data: { ...THOUGHTS[daysAgo % THOUGHTS.length], at: `${date}T21:00:00` },
    });
  }
  return records;
}

export function generateRecords(days: SampleDay[]): SampleRecord[] {
  return days.flatMap(generateDayRecords);
}
