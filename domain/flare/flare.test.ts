import { listFlarePeriods, listSteroidCourses } from '.';

const TODAY = '2026-06-30';

function createChange(at, flareStatus) {
  return { at: `${at}:00:00`, flareStatus };
}

describe('listFlarePeriods', () => {
  test('ends a period on the day before the next status', () => {
    const changes = [
      createChange('2026-03-01T08', 'mild'),
      createChange('2026-03-05T08', 'flare'),
      createChange('2026-04-01T08', 'remission'),
    ];
    expect(listFlarePeriods(changes, TODAY)).toEqual([
      { kind: 'mild', from: '2026-03-01', to: '2026-03-04' },
      { kind: 'flare', from: '2026-03-05', to: '2026-03-31' },
    ]);
  });

  test('joins a repeated status and runs it until today', () => {
    const changes = [
      createChange('2026-06-01T08', 'flare'),
      createChange('2026-06-09T08', 'flare'),
    ];
    expect(listFlarePeriods(changes, TODAY)).toEqual([
      { kind: 'flare', from: '2026-06-01', to: TODAY },
    ]);
  });

  test('ignores a status that was corrected on the same day', () => {
    const changes = [
      createChange('2026-06-01T08', 'flare'),
      createChange('2026-06-01T09', 'remission'),
    ];
    expect(listFlarePeriods(changes, TODAY)).toEqual([]);
  });
});

describe('listSteroidCourses', () => {
  test('joins overlapping courses and ends them no later than today', () => {
    const medications = [
      { name: 'Budesonide', startDate: '2026-05-20', endDate: '2026-08-01' },
      { name: 'prednisolone 5mg', startDate: '2026-04-01', endDate: '2026-05-25' },
    ];
    expect(listSteroidCourses(medications, TODAY)).toEqual([
      { kind: 'steroid', from: '2026-04-01', to: TODAY },
    ]);
  });

  test.each([
    ['another medicine', { name: 'Azathioprine', startDate: '2026-01-01' }],
    ['a course that has not started', { name: 'Prednisolone', startDate: '2026-07-01' }],
  ])('omits %s', (_name, medication) => {
    expect(listSteroidCourses([medication], TODAY)).toEqual([]);
  });
});
