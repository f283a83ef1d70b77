import { chooseDefaultRange } from './chartRange';
import { summariseWeight } from './summary';

function summariseValues(kgByTime) {
  return summariseWeight(Object.entries(kgByTime).map(([at, kg]) => ({ id: at, at, kg })));
}

test.each([
  ['one day', '2026-01-02', 69.6],
  ['seven days', '2026-01-08', 68.1],
  ['a gap of over 30 days', '2026-02-01', 67],
])('the trend from 70 kg towards 67 kg after %s', (_name, date, expected) => {
  expect(summariseValues({ '2026-01-01': 70, [date]: 67 }).trendKg).toBeCloseTo(expected, 2);
});

test("the trend uses the mean of one day's readings", () => {
  expect(summariseValues({ '2026-01-01T07:00:00': 70, '2026-01-01T21:00:00': 71 }).trendKg).toBe(
    70.5,
  );
});

test('a change uses the reading nearest to the start of its period', () => {
  const { changes } = summariseValues({ '2026-05-18': 80, '2026-05-27': 79, '2026-06-20': 76 });
  expect(changes[0].difference).toMatchObject({ kg: -4, percent: -5 });
});

test('a period with no reading near its start has no change', () => {
  const { changes } = summariseValues({ '2026-03-25': 80, '2026-06-20': 76 });
  expect(changes.map(change => change.difference?.kg)).toEqual([undefined, -4, undefined]);
});

test.each([
  ['2026-06-10', '2026-06-20', 1],
  ['2026-04-10', '2026-06-20', 3],
  ['2016-01-01', '2026-06-20', 6],
  ['2016-01-01', '2020-01-01', 'all'],
])('a history from %s to %s opens on range %s', (firstAt, latestAt, expected) => {
  expect(chooseDefaultRange(firstAt, latestAt, '2026-06-20')).toBe(expected);
});
