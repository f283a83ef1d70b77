import { createSymptomData } from '../../test/support/testDevice';
import { findSymptomWarning, listDailyTotals } from './index';

test("a day's stools add up, and its scores are the highest", () => {
  const entries = [
    createSymptomData({ stoolCount: 2, pain: 6, fatigue: 1, blood: true }),
    createSymptomData({ stoolCount: 3, pain: 2, urgency: 4, at: '2026-03-01T23:59:00' }),
  ];
  expect(listDailyTotals(entries)).toEqual([
    { date: '2026-03-01', stoolCount: 5, pain: 6, urgency: 4, fatigue: 1, blood: true },
  ]);
});

test.each([
  [[{ stoolCount: 6, blood: true }], ['bloodyStools']],
  [[{ stoolCount: 4 }, { stoolCount: 2, blood: true }], ['bloodyStools']],
  [[{ stoolCount: 5, blood: true }], undefined],
  [[{ stoolCount: 12 }], undefined],
  [[{ pain: 8 }, { pain: 0 }], ['severePain']],
  [[{ pain: 7 }], undefined],
])('the entries %j give the warning signs %j', (entries, expectedSigns) => {
  const totals = listDailyTotals(entries.map(entry => createSymptomData(entry)));
  expect(findSymptomWarning(totals, '2026-03-01')?.signs).toEqual(expectedSigns);
});

test('a warning lasts until the end of the next day', () => {
  const totals = listDailyTotals([createSymptomData({ pain: 9 })]);
  expect(findSymptomWarning(totals, '2026-03-02')).toBeDefined();
  expect(findSymptomWarning(totals, '2026-03-03')).toBeUndefined();
});
