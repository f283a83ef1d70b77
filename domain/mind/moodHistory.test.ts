import { buildMoodDays } from './moodHistory';

const DATES = ['2026-03-01', '2026-03-02', '2026-03-03'];

test('a day shows its last check-in, and a day without one is a gap', () => {
  const checkIns = [
    { at: '2026-03-02T22:00:00', mood: 'low' },
    { at: '2026-03-02T08:00:00', mood: 'good' },
  ];
  expect(buildMoodDays(DATES, checkIns, []).map(({ mood }) => mood)).toEqual([
    undefined,
    'low',
    undefined,
  ]);
});

test('a flare status lasts until the next change', () => {
  const changes = [
    { at: '2026-03-03T09:00:00', flareStatus: 'flare' },
    { at: '2025-11-20T09:00:00', flareStatus: 'mild' },
  ];
  expect(buildMoodDays(DATES, [], changes).map(({ flareStatus }) => flareStatus)).toEqual([
    'mild',
    'mild',
    'flare',
  ]);
});
